import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  DateField,
  FieldRow,
  SectionHeader,
  SegmentedField,
  TextField,
} from '../../../components';
import { parseAmount } from '../../../utils/money';
import { CategoryField } from '../../accounting/components/CategoryField';
import { VatField } from '../../accounting/components/VatField';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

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
          <TextField
            {...buildProps('invoice_no', t('creditors.invoiceNumber'))}
            {...CODE_INPUT_PROPS}
          />
        </FieldRow>
        <FieldRow>
          <DateField {...buildProps('invoice_date', t('creditors.invoiceDate'))} />
          <DateField {...buildProps('due_date', t('creditors.dueDate'))} isClearable />
        </FieldRow>
        <CategoryField warning={getWarning('category_id')} />
      </Card>
      <VatField
        day={invoiceDate}
        amount={parseAmount(amountText)}
        warning={getWarning('vat_lines')}
      />
      <SectionHeader title={t('creditors.payment')} />
      <Card>
        <TextField {...buildProps('iban', 'IBAN')} {...CODE_INPUT_PROPS} />
        <TextField
          {...buildProps('qr_reference', t('creditors.reference'))}
          {...CODE_INPUT_PROPS}
        />
      </Card>
      <SectionHeader title={t('creditors.supplierAddress')} />
      <Card>
        <AddressField part="street" />
        <FieldRow>
          <AddressField part="building_number" />
          <AddressField part="postal_code" />
        </FieldRow>
        <FieldRow>
          <AddressField part="town" />
          <AddressField part="country" {...CODE_INPUT_PROPS} />
        </FieldRow>
      </Card>
    </>
  );
}
