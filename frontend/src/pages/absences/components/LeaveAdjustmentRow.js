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
  const title = formatDayCount(days, { isSigned: kind === 'correction' });
  const kindLabel = t(`leave.adjustments.kinds.${kind}`);
  const action = useAction(() => deleteAdjustment(id), {
    confirmation: {
      title: t('leave.adjustments.deleteTitle'),
      message: joinParts(kindLabel, title),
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
      subtitle={joinParts(
        kindLabel,
        t(`absenceKinds.${account}`),
        reason,
        formatDay(getLocalDay(createdAt)),
      )}
      trailing={deleteButton}
    />
  );
}
