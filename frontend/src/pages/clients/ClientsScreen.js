import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientCard } from './components/ClientCard';
import { useClientsQuery } from './hooks';
import {
  Card,
  ListScreen,
  MonthSwitcher,
  NoMatchState,
  ProgressBar,
  SearchBar,
  Text,
} from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { getPreviousMonth } from '../../utils/dates';
import { searchItems } from '../../utils/search';

function CloseProgress({ clients }) {
  const { t } = useTranslation();
  const closedCount = clients.filter((client) => client.is_month_closed).length;
  const openCount = clients.filter((client) => client.open_items.length > 0).length;
  return (
    <>
      <ProgressBar fraction={closedCount / clients.length} />
      <Text variant="caption" tone="neutral" align="center">
        {t('clients.progress', { closedCount, clientCount: clients.length, openCount })}
      </Text>
    </>
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getPreviousMonth);
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClientsQuery(month);
  const renderItem = (client) => <ClientCard client={client} month={month} />;
  return (
    <ListScreen
      hasOverlap
      header={<ModuleHeader title={t('menu.Clients')} />}
      query={clientsQuery}
      buildSections={(clients) => [
        {
          key: 'clients',
          items: searchItems(clients, ['name'], searchText),
          hasCards: true,
          renderItem,
        },
      ]}
      listHeader={
        <>
          <SearchBar
            placeholder={t('clients.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <Card>
            <MonthSwitcher month={month} onChange={setMonth} />
            {clientsQuery.data?.length > 0 && <CloseProgress clients={clientsQuery.data} />}
          </Card>
        </>
      }
      emptyState={<NoMatchState />}
    />
  );
}
