import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailHeader,
  FormScreen,
  Notice,
  QueryScreen,
  Screen,
  useAction,
} from '../../components';
import { BOOKING_ERROR_FIELDS, BookingErrorNotice } from './components/BookingErrorNotice';
import { CountCorrectionField } from './components/CountCorrectionField';
import { NoCashBookState } from './components/emptyStates';
import { EntryFields } from './components/EntryFields';
import { ReceiptSection } from './components/ReceiptSection';
import {
  buildEditValues,
  buildEntryInput,
  buildNewValues,
  isBeforeLastCount,
  isForeignCurrency,
} from './entryForm';
import { useCashBooksQuery, useCreateCashEntry, useUpdateCashEntry } from './hooks';
import { useEntryProposals } from './useEntryProposals';
import { useReceiptUpload } from './useReceiptUpload';
import { openRoute } from '../../navigation/navigationRef';
import { getMonth } from '../../utils/dates';
import { parseAmount } from '../../utils/money';
import { useClientId } from '../../utils/useClientId';
import { CATEGORY_LIST } from '../accounting/categoryList';
import { VatField } from '../accounting/components/VatField';
import { useListItem } from '../accounting/hooks';
import { pickFiles } from '../documents/filePicking';
import { ExtractionNotice } from '../extraction/components/ExtractionNotice';

function showEntryMonth(entry) {
  openRoute('CashBook', { cash_book_id: entry.cash_book_id, month: getMonth(entry.date) });
}

function CashEntryForm({ books, params: { entry, source, cash_book_id: bookId, date } }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createCashEntry = useCreateCashEntry();
  const updateCashEntry = useUpdateCashEntry();
  const form = useForm({
    defaultValues: entry ? buildEditValues(entry) : buildNewValues(bookId ?? books[0].id, date),
  });
  const draft = useWatch({ control: form.control });
  const category = useListItem(CATEGORY_LIST, draft.category_id);
  const [bookingError, setBookingError] = useState(null);
  const book = books.find((item) => item.id === draft.cash_book_id) ?? books[0];
  const earliestDate = entry && entry.date < draft.date ? entry.date : draft.date;
  const affectsCount = isBeforeLastCount(book, { date: earliestDate, number: entry?.number });

  const { extraction, proposeFromReceipt, getWarning } = useEntryProposals(form, {
    isNewEntry: !entry,
  });
  const receiptUpload = useReceiptUpload((documentId) => {
    form.setValue('document_id', documentId, { shouldDirty: true });
    proposeFromReceipt(documentId);
  });
  const pickAction = useAction(async () => receiptUpload.uploadReceipt(await pickFiles(source)));
  const pickReceipt = useEffectEvent(pickAction.run);
  useEffect(() => {
    if (source) pickReceipt();
  }, [source]);

  function sendEntry(values) {
    const { cash_book_id, document_id, version } = values;
    const input = {
      ...buildEntryInput(values, category),
      correct_count: affectsCount && values.correct_count,
    };
    if (entry) return updateCashEntry(entry.id, { ...input, version });
    const supplier = extraction?.supplier;
    return createCashEntry({ ...input, id, cash_book_id, document_id, supplier });
  }

  async function saveEntry(values) {
    try {
      return await sendEntry(values);
    } catch (error) {
      const fieldName = BOOKING_ERROR_FIELDS[error.code];
      if (!fieldName) throw error;
      form.setError(fieldName, { type: error.code, message: t(`cash.form.${error.code}`) });
      setBookingError(error);
      return false;
    }
  }

  function getHeaderProps() {
    if (entry) {
      return { title: t('cash.form.edit'), subtitle: t('cash.number', { number: entry.number }) };
    }
    return draft.document_id
      ? { title: t('cash.form.checkReceipt'), subtitle: t('cash.form.notSavedYet') }
      : { title: t('cash.form.new'), subtitle: book.name };
  }

  return (
    <FormScreen
      form={form}
      {...getHeaderProps()}
      submitLabel={t('cash.form.save')}
      successMessage={t('cash.form.saved')}
      isSubmitDisabled={Boolean(receiptUpload.upload)}
      footer={bookingError && <BookingErrorNotice error={bookingError} book={book} />}
      onSubmit={saveEntry}
      onSaved={entry ? undefined : showEntryMonth}
    >
      {(!entry || entry.document_id) && (
        <ReceiptSection
          {...receiptUpload}
          documentId={draft.document_id}
          canReplace={!entry}
          addRowProps={{ subtitle: t('cash.add.cameraHint') }}
        />
      )}
      {extraction && (
        <ExtractionNotice status={extraction.ai_status} failureReason={extraction.failure_reason} />
      )}
      {extraction && isForeignCurrency(extraction) && (
        <Notice message={t('cash.form.foreignCurrency', { currency: extraction.currency })} />
      )}
      <EntryFields selectableBooks={entry || bookId ? [] : books} getWarning={getWarning} />
      <VatField
        day={draft.date}
        amount={parseAmount(draft.amount)}
        warning={getWarning('vat_lines')}
      />
      {affectsCount && (
        <Card>
          <CountCorrectionField />
        </Card>
      )}
    </FormScreen>
  );
}

/**
 * Edits `entry`, or creates one, by default in `cash_book_id` on `date`. A `source` of `pickFiles`
 * opens that picker at once.
 */
export function CashEntryFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const title = t('cash.form.new');
  return (
    <QueryScreen title={title} query={useCashBooksQuery()}>
      {(books) =>
        books.length > 0 ? (
          <CashEntryForm books={books} params={params} />
        ) : (
          <Screen header={<DetailHeader title={title} />}>
            <NoCashBookState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
