import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VatRows } from './VatRows';
import { VatSplitSheet } from './VatSplitSheet';
import {
  Card,
  FieldButton,
  FieldFrame,
  OptionSheet,
  TextLink,
  useField,
} from '../../../components';
import { CATEGORY_LIST } from '../categoryList';
import { useListItem } from '../hooks';
import { buildVatRateOptions, calculateIncludedVat, resolveVatLines } from '../vat';

/** Edits `vat_lines` (see `resolveVatLines`) for a gross `amount`, which may still be null. */
export function VatField({ day, amount, warning }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useField({ name: 'vat_lines' });
  const category = useListItem(CATEGORY_LIST, useWatch({ name: 'category_id' }));
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openSplitSheet = () => setSheet('split');
  const lines = resolveVatLines({ lines: value, amount, day, category });
  const [{ rate }] = lines;
  const rateOptions = buildVatRateOptions(day, rate);

  function selectRate(newRate) {
    onChange([{ rate: newRate }]);
    closeSheet();
  }

  return (
    <>
      {lines.length > 1 ? (
        <FieldFrame
          errorMessage={errorMessage}
          warning={warning}
          hint={t('accounting.vat.splitHint')}
        >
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
              t('accounting.vat.included', { amount: calculateIncludedVat(amount, rate) })
            }
            onPress={() => setSheet('rates')}
          />
          <TextLink icon="call-split" label={t('accounting.vat.split')} onPress={openSplitSheet} />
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
          day={day}
          amount={amount}
          lines={lines.length > 1 ? lines : []}
          onSubmit={onChange}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
