import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { getToday } from '../../../utils/dates';
import { getVatRates } from '../vat';

/** In the order of `getVatRates`, followed by a selected rate that does not apply on the day. */
const RATE_KINDS = ['standard', 'reduced', 'accommodation', 'none', 'otherPeriod'];

/** Chooses one of the rates that apply on `day`. */
export function VatRateField({ name = 'vat_rate', day = getToday(), ...props }) {
  const { t } = useTranslation();
  const selectedRate = useWatch({ name });
  const rates = new Set([...getVatRates(day), selectedRate ?? '0']);
  const options = [...rates].map((rate, index) => ({
    value: rate,
    label: rate === '0' ? t('accounting.noVat') : `${rate}%`,
    description: t(`accounting.vatKinds.${RATE_KINDS[index]}`),
  }));
  return <SelectField name={name} label={t('accounting.vatRate')} options={options} {...props} />;
}
