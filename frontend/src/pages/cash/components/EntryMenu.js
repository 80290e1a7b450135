import { useTranslation } from 'react-i18next';

import { VoidSheet } from './VoidSheet';
import { HeaderMenu, useAction } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { buildEntryTask } from '../entryTask';
import { useReviewCashEntry } from '../hooks';

/** The actions of a user who may review `entry`. */
export function EntryMenu({ entry, book, canChange }) {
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
    {
      value: 'task',
      icon: 'checkbox-marked-circle-plus-outline',
      label: t('cash.task.create'),
      run: () => openRoute('TaskForm', { defaultValues: buildEntryTask(entry, book) }),
    },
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
  ];
  return (
    <HeaderMenu
      title={t('cash.entryTitle', { number: entry.number })}
      actions={actions.map((action) => action && { ...action, disabled: reviewAction.isDisabled })}
    />
  );
}
