import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { IconButton, Row, useAction } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { formatDayCount } from '../days';
import { useDeleteLeaveAdjustment } from '../hooks';
import { KIND_STYLES } from '../kinds';

export function LeaveAdjustmentRow({ adjustment }) {
  const { t } = useTranslation();
  const deleteAdjustment = useDeleteLeaveAdjustment();
  const { id, account, kind, days, reason, created_at: createdAt } = adjustment;
  const title = joinParts(
    t(`leave.adjustments.kinds.${kind}`),
    formatDayCount(days, { isSigned: kind === 'correction' }),
  );
  const action = useAction(() => deleteAdjustment(id), {
    confirmation: {
      title: t('leave.adjustments.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('leave.adjustments.deleted'),
  });
  const deleteButton = usePermission('manage_entity') && (
    <IconButton
      icon="trash-can-outline"
      label={t('common.delete')}
      disabled={action.isDisabled || action.isRunning}
      onPress={action.run}
    />
  );
  return (
    <Row
      {...KIND_STYLES[account]}
      title={title}
      subtitle={joinParts(t(`absenceKinds.${account}`), reason, formatDay(getLocalDay(createdAt)))}
      trailing={deleteButton}
    />
  );
}
