import { useTranslation } from 'react-i18next';

import { CASH_BOOK_LIST } from './cashBookList';
import { EntryHistory } from './components/EntryHistory';
import { EntrySummary } from './components/EntrySummary';
import { ReceiptSection } from './components/ReceiptSection';
import { VoidSheet } from './components/VoidSheet';
import { isReceiptMissing } from './formatting';
import { useAttachReceipt, useCashEntryQuery, useReviewCashEntry } from './hooks';
import { getEntryPath } from './services';
import { useReceiptUpload } from './useReceiptUpload';
import { usePermission } from '../../api/memberships';
import {
  ActionButton,
  DetailHeader,
  HeaderMenu,
  QueryScreen,
  Screen,
  useAction,
} from '../../components';
import { openRoute } from '../../navigation/navigationRef';
import { VatRows } from '../accounting/components/VatRows';
import { useListItem } from '../accounting/hooks';
import { CommentThread } from '../comments/components/CommentThread';
import { useMarkRecordRead } from '../notifications/hooks';

function EntryMenu({ entry, book, canReview, canChange }) {
  const { t } = useTranslation();
  const reviewAction = useAction(useReviewCashEntry(), { successMessage: t('common.saved') });
  const actions = [
    canChange &&
      entry.source === 'manual' && {
        value: 'edit',
        icon: 'pencil-outline',
        label: t('cash.form.edit'),
        run: () => openRoute('CashEntryForm', { entry }),
      },
    canReview &&
      entry.reviewed_at && {
        value: 'review',
        icon: 'undo-variant',
        label: t('cash.review.withdraw'),
        run: () => reviewAction.run(entry, false),
      },
    canChange && {
      value: 'void',
      icon: 'cancel',
      tone: 'error',
      label: t('cash.void.title'),
      renderSheet: (onDismiss) => <VoidSheet entry={entry} book={book} onDismiss={onDismiss} />,
    },
  ].filter(Boolean);
  if (actions.length === 0) return null;
  return (
    <HeaderMenu
      title={t('cash.entryTitle', { number: entry.number })}
      actions={actions.map((action) => ({ ...action, disabled: reviewAction.isDisabled }))}
    />
  );
}

function CashEntryDetail({ entry, onRefresh }) {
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
      actions={<EntryMenu entry={entry} book={book} canReview={canReview} canChange={canChange} />}
    />
  );
  const reviewButton = canReview && !entry.reviewed_at && (
    <ActionButton
      icon="check-all"
      label={t('cash.review.mark')}
      successMessage={t('cash.review.marked')}
      onPress={() => reviewCashEntry(entry, true)}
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

export function CashEntryScreen({ route }) {
  const { t } = useTranslation();
  const entryQuery = useCashEntryQuery(route.params.id);
  return (
    <QueryScreen title={t('menu.CashBook')} query={entryQuery}>
      {(entry) => <CashEntryDetail entry={entry} onRefresh={entryQuery.refetch} />}
    </QueryScreen>
  );
}
