import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { getToday } from '../../../utils/dates';
import { buildVatRateOptions } from '../vat';

/** Chooses one of the rates that apply on `day`. */
export function VatRateField({ name = 'vat_rate', day = getToday(), ...props }) {
  const { t } = useTranslation();
  const options = buildVatRateOptions(day, useWatch({ name }) ?? '0');
  return <SelectField name={name} label={t('accounting.vatRate')} options={options} {...props} />;
}
