import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { Row, RowGroup } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatTimestamp } from '../../../utils/dateFormats';

const EVENTS = [
  { name: 'created', icon: 'pencil-outline', tone: 'neutral' },
  { name: 'reviewed', icon: 'check-all', tone: 'success' },
  { name: 'voided', icon: 'cancel', tone: 'error' },
];

/** Returns the function that opens the record that posted `entry`, if the user may open it. */
function useOpenSource(entry, book) {
  const canReadInvoices = usePermission('manage_accounting');
  if (entry.source === 'creditor' && canReadInvoices) {
    return () => openRoute('Invoice', { id: entry.source_id });
  }
  if (entry.source === 'revenue' && book?.location_id) {
    return () => openRoute('RevenueDay', { location_id: book.location_id, date: entry.date });
  }
  return undefined;
}

export function EntryHistory({ entry, book }) {
  const { t } = useTranslation();
  const openSource = useOpenSource(entry, book);
  return (
    <RowGroup>
      {entry.source_id && (
        <Row
          icon="link-variant"
          title={t(`cash.sources.${entry.source}`)}
          subtitle={t('cash.history.posted')}
          onPress={openSource}
        />
      )}
      {EVENTS.filter(({ name }) => entry[`${name}_by`]).map(({ name, icon, tone }) => (
        <Row
          key={name}
          icon={icon}
          tone={tone}
          title={t(`cash.history.${name}`, { name: entry[`${name}_by`].name })}
          subtitle={formatTimestamp(entry[`${name}_at`])}
        />
      ))}
    </RowGroup>
  );
}
