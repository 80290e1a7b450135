import { useTranslation } from 'react-i18next';

import { SwitchField } from '../../../components';

export function CountCorrectionField() {
  const { t } = useTranslation();
  return (
    <SwitchField
      name="correct_count"
      label={t('cash.count.correct')}
      description={t('cash.count.correctHint')}
    />
  );
}
