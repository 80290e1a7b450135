import { useTranslation } from 'react-i18next';

import { CASH_BOOK_LIST } from './cashBookList';
import { EntryHistory } from './components/EntryHistory';
import { EntryMenu } from './components/EntryMenu';
import { EntrySummary } from './components/EntrySummary';
import { ReceiptSection } from './components/ReceiptSection';
import { isReceiptMissing } from './formatting';
import { useAttachReceipt, useCashEntryQuery, useReviewCashEntry } from './hooks';
import { getEntryPath } from './services';
import { useReceiptUpload } from './useReceiptUpload';
import { usePermission } from '../../api/memberships';
import { ActionButton, DetailHeader, QueryScreen, Screen } from '../../components';
import { VatRows } from '../accounting/components/VatRows';
import { useListItem } from '../accounting/hooks';
import { CommentThread } from '../comments/components/CommentThread';
import { useMarkRecordRead } from '../notifications/hooks';

function CashEntryDetail({ entry, onRefresh, onReviewed }) {
  const { t } = useTranslation();
  const book = useListItem(CASH_BOOK_LIST, entry.cash_book_id);
  const reviewCashEntry = useReviewCashEntry();
  const attachReceipt = useAttachReceipt();
  const receiptUpload = useReceiptUpload((documentId) => attachReceipt(entry.id, documentId), {
    successMessage: t('cash.receipt.attached'),
  });
  useMarkRecordRead(entry.id);
  const canReview = usePermission('manage_accounting') && !entry.voided_at && !entry.source_id;
  const canChange = canReview && !entry.month_locked && book?.is_archived === false;

  const header = (
    <DetailHeader
      title={t('cash.entryTitle', { number: entry.number })}
      subtitle={book?.name}
      actions={canReview && <EntryMenu entry={entry} book={book} canChange={canChange} />}
    />
  );
  const reviewButton = canReview && !entry.reviewed_at && (
    <ActionButton
      icon="check-all"
      label={t('cash.review.mark')}
      successMessage={t('cash.review.marked')}
      onPress={() => reviewCashEntry(entry, true).then(onReviewed)}
    />
  );

  return (
    <Screen header={header} footer={reviewButton} onRefresh={onRefresh}>
      <EntrySummary entry={entry} />
      {(entry.document_id || isReceiptMissing(entry)) && (
        <ReceiptSection
          {...receiptUpload}
          documentId={entry.document_id}
          canReplace={canChange}
          addRowProps={{ tone: 'warning', subtitle: t('cash.receipt.missing') }}
        />
      )}
      {entry.vat_lines.length > 0 && <VatRows lines={entry.vat_lines} />}
      <EntryHistory entry={entry} book={book} />
      <CommentThread parentPath={getEntryPath(entry.id)} resource="cash" />
    </Screen>
  );
}

export function CashEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, shouldReturnAfterReview } = route.params;
  const entryQuery = useCashEntryQuery(id);

  function handleReviewed() {
    if (shouldReturnAfterReview && navigation.isFocused()) navigation.goBack();
  }

  return (
    <QueryScreen title={t('menu.CashBook')} query={entryQuery}>
      {(entry) => (
        <CashEntryDetail entry={entry} onRefresh={entryQuery.refetch} onReviewed={handleReviewed} />
      )}
    </QueryScreen>
  );
}
