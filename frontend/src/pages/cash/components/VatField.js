import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VatRows } from './VatRows';
import { VatSplitSheet } from './VatSplitSheet';
import { Card, FieldButton, FieldFrame, OptionSheet, TextLink, useField } from '../../../components';
import { parseAmount } from '../../../utils/money';
import { buildVatRateOptions, calculateIncludedVat } from '../../accounting/vat';
import { resolveVatLines } from '../entryForm';

/** Shows `vat_lines` as one rate until the user or the receipt splits it. */
export function VatField({ categories, warning }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useField({ name: 'vat_lines' });
  const values = useWatch();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openSplitSheet = () => setSheet('split');
  const lines = resolveVatLines({ ...values, vat_lines: value }, categories);
  const [{ rate, amount }] = lines;
  const rateOptions = buildVatRateOptions(values.date, rate);

  function selectRate(newRate) {
    onChange([{ rate: newRate }]);
    closeSheet();
  }

  return (
    <>
      {lines.length > 1 ? (
        <FieldFrame errorMessage={errorMessage} warning={warning} hint={t('cash.vat.splitHint')}>
          <VatRows lines={lines} onPress={openSplitSheet} />
        </FieldFrame>
      ) : (
        <Card>
          <FieldButton
            label={t('accounting.vatRate')}
            text={rateOptions.find((option) => option.value === rate).label}
            icon="chevron-down"
            errorMessage={errorMessage}
            warning={warning}
            hint={
              amount &&
              rate !== '0' &&
              t('cash.vat.included', { amount: calculateIncludedVat(amount, rate) })
            }
            onPress={() => setSheet('rates')}
          />
          <TextLink icon="call-split" label={t('cash.vat.split')} onPress={openSplitSheet} />
        </Card>
      )}
      {sheet === 'rates' && (
        <OptionSheet
          title={t('accounting.vatRate')}
          options={rateOptions}
          selectedValues={[rate]}
          onSelect={selectRate}
          onDismiss={closeSheet}
        />
      )}
      {sheet === 'split' && (
        <VatSplitSheet
          day={values.date}
          amount={parseAmount(values.amount)}
          lines={lines.length > 1 ? lines : []}
          onSubmit={onChange}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
