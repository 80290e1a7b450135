import { useTranslation } from 'react-i18next';

import { AddCertificateButton } from './AddCertificateButton';
import { adapters } from '../../../adapters/registry';
import { IconButton, Row, useField } from '../../../components';

/** Its value is a persisted file, so that a draft keeps it over a restart, or null. */
export function CertificateField() {
  const { t } = useTranslation();
  const { value: file, onChange } = useField({ name: 'certificate' });

  async function addFile(pickedFile) {
    onChange(await adapters.files.persistFile(pickedFile));
  }

  async function removeFile() {
    onChange(null);
    await adapters.files.deleteFile(file);
  }

  if (!file) return <AddCertificateButton onPick={addFile} />;
  return (
    <Row
      isFlush
      icon="file-check-outline"
      tone="success"
      title={t('reports.certificates.title')}
      subtitle={file.name}
      trailing={
        <IconButton icon="close" label={t('reports.certificates.delete')} onPress={removeFile} />
      }
    />
  );
}
