import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { Row } from '../../../components';
import { describeVerification } from '../historyTexts';

export function VerificationRow({ historyQuery, onPress }) {
  const { t } = useTranslation();
  const { data: history, error, isPaused } = historyQuery;
  if (history) {
    return (
      <Row
        icon={history.is_intact ? 'shield-check-outline' : 'shield-alert-outline'}
        tone={history.is_intact ? 'success' : 'error'}
        onPress={onPress}
        {...describeVerification(history)}
      />
    );
  }
  const failure = isPaused ? t('states.offlineMessage') : error && getErrorMessage(error);
  return (
    <Row
      icon="shield-outline"
      tone="neutral"
      title={failure ? t('approvals.notChecked') : t('approvals.checking')}
      subtitle={failure}
      onPress={onPress}
    />
  );
}
