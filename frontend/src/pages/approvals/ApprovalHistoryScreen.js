import { useTranslation } from 'react-i18next';

import {
  DetailHeader,
  HeaderButton,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { VerificationRow } from './components/VerificationRow';
import {
  formatHash,
  formatHistoryTitle,
  listHistoryDetails,
  listPinnedDocuments,
} from './historyTexts';
import { useApprovalHistoryQuery, useApprovalQuery, useExportHistory } from './hooks';
import { joinParts } from '../../utils/text';
import { EventTimeline } from '../audit/components/EventTimeline';

const HASH_PREFIX_LENGTH = 8;

function listDetailsWithDocuments(event) {
  const documentLines = listPinnedDocuments(event).map(({ name, sha256 }) =>
    joinParts(name, `${sha256.slice(0, HASH_PREFIX_LENGTH)}…`),
  );
  return [...listHistoryDetails(event), ...documentLines];
}

function DocumentChecks({ documents }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('menu.Documents')} caption="SHA-256" />
      <RowGroup>
        {documents.map(({ id, name, sha256, is_intact: isIntact }) => (
          <Row
            key={id}
            icon={isIntact ? 'file-check-outline' : 'file-alert-outline'}
            tone={isIntact ? 'success' : 'error'}
            title={name}
            subtitle={isIntact ? t('approvals.fileIntact') : t('approvals.fileChanged')}
          >
            {sha256 && (
              <Text variant="small" tone="neutral" isNumeric selectable>
                {formatHash(sha256)}
              </Text>
            )}
          </Row>
        ))}
      </RowGroup>
      <Text variant="caption" tone="neutral">
        {t('approvals.hashExplanation')}
      </Text>
    </>
  );
}

export function ApprovalHistoryScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const approval = useApprovalQuery(id).data;
  const historyQuery = useApprovalHistoryQuery(id);
  const exportAction = useExportHistory(id);
  const exportButton = (
    <HeaderButton
      icon="export-variant"
      label={t('common.exportPdf')}
      disabled={exportAction.isDisabled || exportAction.isRunning}
      onPress={exportAction.run}
    />
  );
  return (
    <Screen
      header={
        <DetailHeader
          title={t('approvals.history')}
          subtitle={approval?.title}
          actions={exportButton}
        />
      }
      onRefresh={historyQuery.refetch}
    >
      <QueryView query={historyQuery}>
        {({ events, documents, checked_at }) => (
          <>
            <SectionHeader title={t('approvals.checkedAt', { time: checked_at })} />
            <RowGroup>
              <VerificationRow historyQuery={historyQuery} />
            </RowGroup>
            <SectionHeader title={t('approvals.eventCount', { count: events.length })} />
            <EventTimeline
              events={events}
              formatTitle={formatHistoryTitle}
              listDetails={listDetailsWithDocuments}
            />
            {documents.length > 0 && <DocumentChecks documents={documents} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
