import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

/** Explains a pending or failed `ai_status`. A finished extraction shows in the fields instead. */
export function ExtractionNotice({ status, failureReason }) {
  const { t } = useTranslation();
  if (status === 'pending') {
    return <Notice tone="primary" icon="text-recognition" message={t('extraction.pending')} />;
  }
  if (status !== 'failed') return null;
  const reason = t(`extraction.failureReasons.${failureReason ?? 'error'}`);
  return <Notice message={t('extraction.failed', { reason })} />;
}
