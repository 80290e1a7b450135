import { useTranslation } from 'react-i18next';

import { TextLink, useAction } from '../../../components';
import { useApproveWeeks } from '../hooks';

export function ApproveAllLink({ weeks }) {
  const { t } = useTranslation();
  const approveWeeks = useApproveWeeks();
  const count = weeks.length;
  const action = useAction(() => approveWeeks(weeks), {
    confirmation: {
      title: t('timesheets.approveAllTitle', { count }),
      message: t('timesheets.approveAllMessage'),
      confirmLabel: t('timesheets.approve'),
    },
    successMessage: t('timesheets.approved', { count }),
  });
  return (
    <TextLink
      label={t('timesheets.approveAll', { count })}
      isLoading={action.isRunning}
      disabled={action.isDisabled}
      onPress={action.run}
    />
  );
}
