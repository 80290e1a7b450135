import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

const PILL_PROPS_BY_STATUS = {
  pending: { tone: 'warning' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'error', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
};

export function findOpenStep({ steps, open_approver_id }) {
  return steps.find((step) => step.approver_id === open_approver_id);
}

export function ApprovalStatusPill({ approval }) {
  const { t } = useTranslation();
  const { status, steps } = approval;
  const label =
    status === 'pending' && steps.length > 1
      ? t('approvals.stepOf', { step: findOpenStep(approval).order, total: steps.length })
      : t(`approvals.statuses.${status}`);
  return <Pill label={label} {...PILL_PROPS_BY_STATUS[status]} />;
}
