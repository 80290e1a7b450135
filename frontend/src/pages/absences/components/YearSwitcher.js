import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '../../../components';

export function YearSwitcher({ year, hasNext, onChange }) {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      title={String(year)}
      previousLabel={t('years.previous')}
      nextLabel={t('years.next')}
      hasNext={hasNext}
      onStep={(step) => onChange(year + step)}
    />
  );
}
