import { useTranslation } from 'react-i18next';

import { SegmentedField } from '../../../components';

/** Sets the form value `isNegative`, because the decimal keypad of iOS has no minus key. */
export function SignField() {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t('balances.signs.plus') },
    { value: true, label: t('balances.signs.minus') },
  ];
  return <SegmentedField name="isNegative" label={t('balances.sign')} options={options} />;
}
