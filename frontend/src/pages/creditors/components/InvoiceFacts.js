import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InvoiceDuePill, InvoiceStatusPill } from './InvoicePills';
import { Card, LabeledValue, Pill, PillRow, SectionHeader, Text } from '../../../components';
import { GAP } from '../../../theme';
import { formatDay } from '../../../utils/dateFormats';
import { formatIban } from '../../../utils/iban';
import { formatAmount, formatFrancs } from '../../../utils/money';
import { CATEGORY_LIST } from '../../accounting/categoryList';
import { useListItem } from '../../accounting/hooks';
import { calculateIncludedVat, formatVatRate } from '../../accounting/vat';
import { CASH_BOOK_LIST } from '../../cash/cashBookList';
import { formatAddress, formatReference, isCreditNote, isOpenInvoice } from '../formatting';

const NO_VALUE = '–';

function Fact({ label, value }) {
  return (
    <View style={styles.fact}>
      <Text tone="neutral">{label}</Text>
      <Text selectable align="right" style={styles.value}>
        {value || NO_VALUE}
      </Text>
    </View>
  );
}

function VatFacts({ invoice }) {
  const { t } = useTranslation();
  const taxedLines = invoice.vat_lines.filter((line) => line.rate !== '0');
  if (taxedLines.length === 0)
    return <Fact label={t('accounting.vat.title')} value={formatAmount(invoice.vat_amount)} />;
  return taxedLines.map(({ rate, amount }, index) => (
    <Fact
      key={index}
      label={formatVatRate(rate)}
      value={formatAmount(calculateIncludedVat(amount, rate))}
    />
  ));
}

export function InvoiceFacts({ invoice }) {
  const { t } = useTranslation();
  const { due_date, iban, qr_reference, supplier_address } = invoice;
  const category = useListItem(CATEGORY_LIST, invoice.category_id);
  const cashBook = useListItem(CASH_BOOK_LIST, invoice.cash_book_id);
  const isCredit = isCreditNote(invoice);
  return (
    <>
      <Card>
        <Text variant="kpi" isNumeric>
          {formatFrancs(invoice.amount)}
        </Text>
        <PillRow>
          <InvoiceStatusPill invoice={invoice} />
          {isCredit && <Pill tone="success" label={t('creditors.creditNote')} />}
          {!isCredit && due_date && isOpenInvoice(invoice) && <InvoiceDuePill day={due_date} />}
        </PillRow>
        <Fact label={t('creditors.invoiceDate')} value={formatDay(invoice.invoice_date)} />
        {invoice.booking_date !== invoice.invoice_date && (
          <Fact label={t('creditors.bookingDate')} value={formatDay(invoice.booking_date)} />
        )}
        <Fact label={t('creditors.dueDate')} value={due_date && formatDay(due_date)} />
        <Fact label={t('categories.field')} value={category?.name} />
        <VatFacts invoice={invoice} />
      </Card>
      <SectionHeader title={t('creditors.payment')} />
      <Card>
        {invoice.payment_date && (
          <LabeledValue
            label={t('creditors.paidFrom')}
            value={invoice.cash_book_id ? cashBook?.name : t('creditors.bank')}
          />
        )}
        <LabeledValue label="IBAN" value={iban ? formatIban(iban) : NO_VALUE} />
        <LabeledValue
          label={t('creditors.reference')}
          value={qr_reference ? formatReference(qr_reference) : NO_VALUE}
        />
        <LabeledValue
          label={t('creditors.address')}
          value={supplier_address ? formatAddress(supplier_address) : NO_VALUE}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  value: { flexGrow: 1, flexShrink: 1 },
});
