import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, FieldRow, FormSheet, StatStrip } from '../../../components';
import { formatAmount, parseAmount, sumAmounts } from '../../../utils/money';
import { formatVatRate, getVatRates } from '../vat';

function parseLines(lines) {
  return lines
    .map(({ rate, amount }) => ({ rate, amount: parseAmount(amount) }))
    .filter(({ amount }) => Number(amount) !== 0);
}

/** Splits the entry's gross `amount`, which may still be null, across the rates of `day`. */
export function VatSplitSheet({ day, amount, lines, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const rates = new Set([...getVatRates(day), ...lines.map((line) => line.rate)]);
  const getAmount = (rate) => lines.find((line) => line.rate === rate)?.amount ?? '';
  const form = useForm({
    defaultValues: { lines: [...rates].map((rate) => ({ rate, amount: getAmount(rate) })) },
  });
  const typedLines = useWatch({ control: form.control, name: 'lines' });
  const linesTotal = sumAmounts(parseLines(typedLines).map((line) => line.amount));
  const total = amount ?? linesTotal;
  const remainder = linesTotal.negated().plus(total);
  const stats = [
    { label: t('accounting.vat.total'), value: formatAmount(total) },
    {
      label: t('accounting.vat.remainder'),
      value: formatAmount(remainder),
      tone: remainder.isZero() ? 'success' : 'warning',
    },
  ];
  return (
    <FormSheet
      form={form}
      title={t('accounting.vat.split')}
      message={t('accounting.vat.splitMessage')}
      submitLabel={t('common.done')}
      isSubmitDisabled={!remainder.isZero()}
      canSubmitOffline
      onSubmit={(values) => onSubmit(parseLines(values.lines))}
      onDismiss={onDismiss}
    >
      <FieldRow>
        {typedLines.map(({ rate }, index) => (
          <AmountField key={rate} name={`lines.${index}.amount`} label={formatVatRate(rate)} />
        ))}
      </FieldRow>
      <StatStrip stats={stats} />
    </FormSheet>
  );
}
