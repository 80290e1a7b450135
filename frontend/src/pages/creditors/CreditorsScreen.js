import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import {
  Button,
  EmptyState,
  FilterPills,
  ListScreen,
  NoMatchState,
  Notice,
  SearchBar,
} from '../../components';
import { InvoiceRow, ProposalRow } from './components/InvoiceRows';
import { SummaryCard } from './components/SummaryCard';
import { useInvoicesQuery, useInvoiceSummaryQuery, useProposalsQuery } from './hooks';
import { enqueueInvoiceUploads } from './invoiceUploads';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useIsOnline } from '../../stores/connectionStore';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { FileSourceSheet } from '../documents/components/FileSourceSheet';
import { UploadRows } from '../documents/components/UploadRows';
import { PaymentFileLink } from '../exports/components/PaymentFileLink';

const FILTERS = ['extracted', 'to_check', 'approved', 'paid', 'voided'];

function StatusFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const summary = useInvoiceSummaryQuery().data;
  const filters = filter === 'overdue' ? ['overdue', ...FILTERS] : FILTERS;
  const options = filters.map((value) => ({
    value,
    label: t(`creditors.statuses.${value}`),
    count: value !== 'paid' && summary?.[`${value}_count`],
  }));
  return (
    <>
      {summary?.to_check_count + summary?.approved_count > 0 && <SummaryCard summary={summary} />}
      <FilterPills options={options} value={filter} onChange={onChange} />
      {filter === 'approved' && summary?.approved_count > 0 && <PaymentFileLink />}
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

export function CreditorsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const filter = route.params?.filter ?? 'to_check';
  const setFilter = (newFilter) => navigation.setParams({ filter: newFilter });
  const [isPicking, setIsPicking] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const isSearching = search !== '';
  const showsProposals = filter === 'extracted' && !isSearching;
  const proposalsQuery = useProposalsQuery({ enabled: showsProposals });
  const apiFilters = filter === 'overdue' ? { is_overdue: true } : { status: filter };
  const invoicesQuery = useInvoicesQuery(isSearching ? { search } : apiFilters, {
    enabled: !showsProposals,
  });
  const query = showsProposals ? proposalsQuery : invoicesQuery;

  async function uploadFiles(files) {
    const documentIds = await enqueueInvoiceUploads(membership, files);
    if (isOnline && documentIds.length === 1) {
      navigation.navigate('InvoiceProposal', { document_id: documentIds[0] });
    } else {
      setFilter('extracted');
    }
  }

  function renderItem(item) {
    return showsProposals ? (
      <ProposalRow proposal={item} />
    ) : (
      <InvoiceRow invoice={item} hasStatus={isSearching} />
    );
  }

  const uploadButton = (
    <Button icon="plus" label={t('creditors.upload')} onPress={() => setIsPicking(true)} />
  );
  const emptyState = (
    <EmptyState
      icon="file-document-outline"
      title={t(`creditors.empty.${filter}`)}
      message={t('creditors.emptyMessage')}
    >
      {uploadButton}
    </EmptyState>
  );

  return (
    <>
      <ListScreen
        hasOverlap
        header={<ModuleHeader title={t('menu.Creditors')} />}
        query={query}
        buildSections={(items) => [{ key: 'items', items, renderItem }]}
        listHeader={
          <>
            <SearchBar
              placeholder={t('creditors.search')}
              value={searchText}
              onChange={setSearchText}
            />
            {!isSearching && <StatusFilters filter={filter} onChange={setFilter} />}
            <UploadRows purpose="invoice" />
          </>
        }
        emptyState={isSearching ? <NoMatchState /> : emptyState}
        floatingAction={query.data?.length !== 0 && uploadButton}
        offlineMessage={t('documents.offlineBanner')}
      />
      {isPicking && (
        <FileSourceSheet
          isMultiple
          title={t('creditors.upload')}
          onPick={uploadFiles}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
