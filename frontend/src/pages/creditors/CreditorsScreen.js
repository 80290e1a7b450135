import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import { Button, ListScreen, NoMatchState, Row, RowGroup, SearchBar } from '../../components';
import { FirstInvoiceScreen } from './components/FirstInvoiceScreen';
import { InvoiceRow, ProposalRow } from './components/InvoiceRows';
import { StatusFilters } from './components/StatusFilters';
import { useInvoicesQuery, useInvoiceSummaryQuery, useProposalsQuery } from './hooks';
import { enqueueInvoiceUploads } from './invoiceUploads';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useIsOnline } from '../../stores/connectionStore';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { FileSourceSheet } from '../documents/components/FileSourceSheet';
import { UploadRows } from '../documents/components/UploadRows';
import { useQueuedUploads } from '../documents/uploadQueue';

function useIsFirstUse(summary) {
  const invoices = useInvoicesQuery({ limit: 1 }).data;
  const uploads = useQueuedUploads('invoice');
  return invoices?.length === 0 && summary?.extracted_count === 0 && uploads.length === 0;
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
  const summary = useInvoiceSummaryQuery().data;
  const isFirstUse = useIsFirstUse(summary);

  async function uploadFiles(files) {
    const documentIds = await enqueueInvoiceUploads(membership, files);
    if (isOnline && documentIds.length === 1) {
      navigation.navigate('InvoiceProposal', { document_id: documentIds[0], isSingleUpload: true });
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

  const frameProps = {
    header: <ModuleHeader title={t('menu.Creditors')} />,
    offlineMessage: t('documents.offlineBanner'),
  };
  if (isFirstUse) return <FirstInvoiceScreen {...frameProps} onPick={uploadFiles} />;

  const uploadButton = (
    <Button icon="plus" label={t('creditors.upload')} onPress={() => setIsPicking(true)} />
  );
  const emptyState = (
    <RowGroup>
      <Row icon="file-document-outline" tone="neutral" title={t(`creditors.empty.${filter}`)} />
    </RowGroup>
  );

  return (
    <>
      <ListScreen
        hasOverlap
        {...frameProps}
        query={query}
        buildSections={(items) => [{ key: 'items', items, renderItem }]}
        listHeader={
          <>
            <SearchBar
              placeholder={t('creditors.search')}
              value={searchText}
              onChange={setSearchText}
            />
            {!isSearching && (
              <StatusFilters
                summary={query.isLoadingError ? undefined : summary}
                filter={filter}
                onChange={setFilter}
              />
            )}
            <UploadRows purpose="invoice" />
          </>
        }
        emptyState={isSearching ? <NoMatchState /> : emptyState}
        floatingAction={!isSearching && uploadButton}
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
