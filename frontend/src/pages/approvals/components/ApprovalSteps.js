import { useTranslation } from 'react-i18next';

import { Timeline } from '../../../components';
import { useUser } from '../../../stores/sessionStore';
import { formatTimestamp } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';

const MARKERS_BY_DECISION = {
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
};

export function ApprovalSteps({ approval }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;

  function describeLock(previousStep) {
    if (approval.status !== 'pending') return t('approvals.steps.neverOpened');
    if (previousStep.approver_id === userId) return t('approvals.steps.opensAfterYou');
    return t('approvals.steps.opensAfter', { name: previousStep.approver.name });
  }

  function describeStep(step, previousStep) {
    const { name } = step.approver;
    if (step.decision !== 'pending') {
      const comment = step.comment && t('auditLog.quote', { text: step.comment });
      return {
        ...MARKERS_BY_DECISION[step.decision],
        title: t(`approvals.steps.${step.decision}`, { name }),
        lines: [formatTimestamp(step.decided_at), comment].filter(Boolean),
      };
    }
    if (step.approver_id === approval.open_approver_id) {
      return {
        icon: 'account-clock-outline',
        tone: 'primary',
        title: approval.can_decide ? t('approvals.yourTurn') : name,
        lines: [t('approvals.steps.waitingSince', { date: getLocalDay(step.opened_at) })],
      };
    }
    const line = step.opened_at ? t('approvals.steps.notDecided') : describeLock(previousStep);
    return { icon: 'lock-outline', tone: 'neutral', title: name, lines: [line] };
  }

  const items = approval.steps.map((step, index) => ({
    id: step.id,
    ...describeStep(step, approval.steps[index - 1]),
  }));
  return <Timeline items={items} />;
}
