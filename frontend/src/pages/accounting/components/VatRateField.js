import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { getToday } from '../../../utils/dates';
import { buildVatRateOptions } from '../vat';

/** Chooses one of the rates that apply today. */
export function VatRateField() {
  const { t } = useTranslation();
  const options = buildVatRateOptions(getToday(), useWatch({ name: 'vat_rate' }) ?? '0');
  return <SelectField name="vat_rate" label={t('accounting.vatRate')} options={options} />;
}
