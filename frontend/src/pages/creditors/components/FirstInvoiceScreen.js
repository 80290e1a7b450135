import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, TextLink, useAction } from '../../../components';
import { pickFiles } from '../../documents/filePicking';

/** Stands in for the list until the entity has an upload or an invoice. */
export function FirstInvoiceScreen({ onPick, ...screenProps }) {
  const { t } = useTranslation();
  const pickAction = useAction(async (source) => {
    const files = await pickFiles(source, { isMultiple: true });
    if (files.length > 0) await onPick(files);
  });
  return (
    <Screen {...screenProps}>
      <EmptyState
        icon="qrcode"
        title={t('creditors.firstTitle')}
        message={t('creditors.emptyMessage')}
      >
        <Button
          icon="camera-outline"
          label={t('creditors.scan')}
          isLoading={pickAction.isRunning}
          onPress={() => pickAction.run('camera')}
        />
        <TextLink
          label={t('documents.sources.files')}
          disabled={pickAction.isRunning}
          onPress={() => pickAction.run('files')}
        />
      </EmptyState>
    </Screen>
  );
}
