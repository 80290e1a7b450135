import { useTranslation } from 'react-i18next';

import { Row, RowGroup, RowValue } from '../../../components';
import { formatAmount } from '../../../utils/money';
import { calculateIncludedVat, formatVatRate } from '../vat';

export function VatRows({ lines, onPress }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {lines.map(({ rate, amount }) => (
        <Row
          key={rate}
          title={formatVatRate(rate)}
          subtitle={t('accounting.vat.onAmount', { amount })}
          trailing={<RowValue value={formatAmount(calculateIncludedVat(amount, rate))} />}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}
