import { useTranslation } from 'react-i18next';

import { ProgressBar, Row } from '../../../components';

export function UploadProgressRow({ fileName, progress }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="cloud-upload-outline"
      title={fileName}
      subtitle={t('documents.uploading', { percent: Math.round(progress * 100) })}
    >
      <ProgressBar fraction={progress} />
    </Row>
  );
}
