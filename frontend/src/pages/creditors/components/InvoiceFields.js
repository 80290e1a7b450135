import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from './CodeField';
import {
  AmountField,
  Card,
  DateField,
  FieldRow,
  SectionHeader,
  SegmentedField,
  TextField,
} from '../../../components';
import { useIsSmallScreen } from '../../../theme';
import { parseAmount } from '../../../utils/money';
import { CategoryField } from '../../accounting/components/CategoryField';
import { VatField } from '../../accounting/components/VatField';

function AddressField({ part, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={`supplier_address.${part}`}
      label={t(`creditors.addressFields.${part}`)}
      autoComplete="off"
      {...props}
    />
  );
}

export function InvoiceFields({ getWarning = () => undefined }) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  // At half of a small screen's width, the clear button would cover the due date.
  const DateRow = isSmallScreen ? Fragment : FieldRow;
  const [invoiceDate, amountText] = useWatch({ name: ['invoice_date', 'amount'] });
  const buildProps = (name, label) => ({ name, label, warning: getWarning(name) });
  const kindOptions = [
    { value: 'invoice', label: t('creditors.invoice') },
    { value: 'credit_note', label: t('creditors.creditNote') },
  ];
  return (
    <>
      <Card>
        <SegmentedField name="kind" label={t('creditors.documentKind')} options={kindOptions} />
        <TextField
          {...buildProps('supplier', t('creditors.supplier'))}
          autoCapitalize="words"
          isRequired
        />
        <FieldRow>
          <AmountField {...buildProps('amount', t('creditors.amount'))} isRequired />
          <CodeField {...buildProps('invoice_no', t('creditors.invoiceNumber'))} />
        </FieldRow>
        <DateRow>
          <DateField {...buildProps('invoice_date', t('creditors.invoiceDate'))} />
          <DateField {...buildProps('due_date', t('creditors.dueDate'))} isClearable />
        </DateRow>
        <CategoryField warning={getWarning('category_id')} />
      </Card>
      <VatField
        day={invoiceDate}
        amount={parseAmount(amountText)}
        warning={getWarning('vat_lines')}
      />
      <SectionHeader title={t('creditors.payment')} />
      <Card>
        <CodeField {...buildProps('iban', 'IBAN')} isWrapping={isSmallScreen} />
        <CodeField {...buildProps('qr_reference', t('creditors.reference'))} isWrapping />
      </Card>
      <SectionHeader title={t('creditors.supplierAddress')} />
      <Card>
        <AddressField part="street" />
        <FieldRow>
          <AddressField part="building_number" />
          <AddressField part="postal_code" />
        </FieldRow>
        <AddressField part="town" />
        <AddressField part="country" autoCapitalize="characters" autoCorrect={false} />
      </Card>
    </>
  );
}
