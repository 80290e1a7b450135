import { useTranslation } from 'react-i18next';

import { HeaderButton, useAction } from '../../../components';
import { showDialog } from '../../../stores/feedbackStore';
import { useVerifyAuditChain } from '../hooks';

export function VerifyChainButton() {
  const { t } = useTranslation();
  const verifyAuditChain = useVerifyAuditChain();
  const action = useAction(async () => {
    const { is_intact: isIntact, valid_event_count: count } = await verifyAuditChain();
    showDialog({
      title: isIntact ? t('auditLog.intactTitle') : t('auditLog.brokenTitle'),
      message: isIntact
        ? t('auditLog.intactMessage', { count })
        : t('auditLog.brokenMessage', { sequence: count + 1 }),
      dismissLabel: t('common.close'),
    });
  });
  return (
    <HeaderButton
      icon="shield-check-outline"
      label={t('auditLog.verify')}
      disabled={action.isDisabled || action.isRunning}
      onPress={action.run}
    />
  );
}
