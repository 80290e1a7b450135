import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { FilterPills } from '../../../components';

/** Appears once a filter has something to show. `filter` is undefined for all entries. */
export function EntryFilterPills({ figures, filter, onChange }) {
  const { t } = useTranslation();
  const canReview = usePermission('manage_accounting');
  const filters = canReview ? ['missing_receipt', 'unreviewed'] : ['missing_receipt'];
  const options = filters.map((value) => ({
    value,
    label: t(`cash.filters.${value}`),
    count: figures?.[`${value}_count`],
  }));
  if (!filter && !options.some((option) => option.count)) return null;
  return (
    <FilterPills
      options={[{ value: 'all', label: t('common.all') }, ...options]}
      value={filter ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
