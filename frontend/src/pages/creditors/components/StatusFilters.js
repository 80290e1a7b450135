import { useTranslation } from 'react-i18next';

import { PaymentFileRows } from './PaymentFileRows';
import { SummaryCard } from './SummaryCard';
import { FilterPills, Notice } from '../../../components';

const FILTERS = ['extracted', 'to_check', 'approved', 'overdue', 'paid', 'voided'];

/** Without a `summary`, only the pills appear, which leaves room for the list's error state. */
export function StatusFilters({ summary, filter, onChange }) {
  const { t } = useTranslation();
  const options = FILTERS.map((value) => ({
    value,
    label: t(`creditors.filters.${value}`),
    count: value !== 'paid' && summary?.[`${value}_count`],
  }));
  return (
    <>
      {summary?.to_check_count + summary?.approved_count > 0 && <SummaryCard summary={summary} />}
      <FilterPills options={options} value={filter} onChange={onChange} />
      {filter === 'approved' && summary?.approved_count > 0 && <PaymentFileRows />}
      {filter === 'paid' && summary?.paid_count > 0 && (
        <Notice
          tone="success"
          message={t('creditors.recentlyPaid', {
            count: summary.paid_count,
            total: summary.paid_total,
          })}
        />
      )}
    </>
  );
}
