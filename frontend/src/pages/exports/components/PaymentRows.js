import { useTranslation } from 'react-i18next';

import { Icon, Pill, PillRow, Row, RowValue } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import {
  DuplicatePill,
  InvoiceDuePill,
  NewIbanPill,
} from '../../creditors/components/InvoicePills';
import { formatNumberAndDate } from '../../creditors/formatting';

function PaymentRow({ invoice, ...rowProps }) {
  return (
    <Row
      title={invoice.supplier}
      subtitle={formatNumberAndDate(invoice.invoice_no, invoice.invoice_date)}
      trailing={<RowValue value={formatAmount(invoice.amount)} />}
      {...rowProps}
    />
  );
}

export function PayableRow({ item: { invoice, exported_at: exportedAt }, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <PaymentRow
      invoice={invoice}
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isSelected ? 'primary' : 'neutral'}
          size={24}
        />
      }
      onPress={onPress}
    >
      <PillRow>
        {invoice.due_date && <InvoiceDuePill day={invoice.due_date} />}
        {invoice.duplicate_of_id && <DuplicatePill />}
        {invoice.previous_iban && <NewIbanPill />}
        {exportedAt && (
          <Pill
            tone="warning"
            label={t('exports.payments.exportedOn', {
              day: formatDay(getLocalDay(exportedAt), 'short'),
            })}
          />
        )}
      </PillRow>
    </PaymentRow>
  );
}

export function ExcludedRow({ item: { invoice, exclusion_reason: reason } }) {
  const { t } = useTranslation();
  return (
    <PaymentRow invoice={invoice} onPress={() => openRoute('Invoice', { id: invoice.id })}>
      <PillRow>
        <Pill tone="warning" label={t(`exports.payments.exclusionReasons.${reason}`)} />
      </PillRow>
    </PaymentRow>
  );
}
