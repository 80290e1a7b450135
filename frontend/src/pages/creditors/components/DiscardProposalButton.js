import { useTranslation } from 'react-i18next';

import { HeaderButton, useAction } from '../../../components';
import { useDiscardProposal } from '../hooks';

export function DiscardProposalButton({ documentId, disabled, onDiscarded }) {
  const { t } = useTranslation();
  const discardProposal = useDiscardProposal();

  async function discardUpload() {
    await discardProposal(documentId);
    onDiscarded();
  }

  const action = useAction(discardUpload, {
    confirmation: {
      title: t('creditors.discardTitle'),
      message: t('creditors.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('creditors.discarded'),
  });
  return (
    <HeaderButton
      icon="trash-can-outline"
      label={t('creditors.discard')}
      disabled={disabled || action.isDisabled || action.isRunning}
      onPress={action.run}
    />
  );
}
