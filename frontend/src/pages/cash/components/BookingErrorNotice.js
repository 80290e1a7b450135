import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OpeningBalanceSheet } from './OpeningBalanceSheet';
import { getErrorMessage } from '../../../api/errorMessages';
import { usePermission } from '../../../api/memberships';
import { Notice } from '../../../components';

/** The form field that each rule of the cash book marks. */
export const BOOKING_ERROR_FIELDS = {
  month_closed: 'date',
  before_opening_balance: 'date',
  negative_balance: 'amount',
};

/** Explains `error` and offers the way forward, for as long as its field is marked. */
export function BookingErrorNotice({ error, book }) {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const canManage = usePermission('manage_accounting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  function getAction() {
    if (error.code === 'month_closed') {
      const date = error.details.first_open_day;
      return {
        label: t('cash.form.useDate', { date }),
        onPress: () => setValue('date', date, { shouldDirty: true, shouldValidate: true }),
      };
    }
    if (!book.opening_date) return { label: t('cash.openingBalance.enter'), onPress: openSheet };
    if (error.code === 'before_opening_balance' && canManage) {
      return { label: t('cash.openingBalance.change'), onPress: openSheet };
    }
    return null;
  }

  return (
    <>
      {errors[BOOKING_ERROR_FIELDS[error.code]]?.type === error.code && (
        <Notice tone="error" message={getErrorMessage(error)} action={getAction()} />
      )}
      {isSheetOpen && (
        <OpeningBalanceSheet
          book={book}
          date={getValues('date')}
          onSaved={clearErrors}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
