import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

/** Explains an extraction's `ai_status`, and its `failure_reason` if it has one. */
export function ExtractionNotice({ status, failureReason }) {
  const { t } = useTranslation();
  switch (status) {
    case 'pending':
      return <Notice tone="primary" icon="text-recognition" message={t('extraction.pending')} />;
    case 'done':
      return <Notice tone="primary" icon="auto-fix" message={t('extraction.done')} />;
    case 'failed':
      return (
        <Notice
          message={t('extraction.failed', {
            reason: t(`extraction.failureReasons.${failureReason ?? 'error'}`),
          })}
        />
      );
    default:
      return null;
  }
}
