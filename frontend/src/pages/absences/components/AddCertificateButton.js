import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { FileSourceSheet } from '../../documents/components/FileSourceSheet';

/** Works offline. `onPick` receives one file. */
export function AddCertificateButton({ onPick }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon="camera-outline"
        label={t('reports.certificates.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FileSourceSheet
          title={t('reports.certificates.title')}
          onPick={([file]) => onPick(file)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
