import { t } from 'i18next';

import { getEntryTitle, isReceiptMissing } from './formatting';
import { formatDay } from '../../utils/dateFormats';
import { formatFrancs } from '../../utils/money';
import { joinParts } from '../../utils/text';

/** Returns the values of a task that asks the creator of `entry` for its receipt, or about it. */
export function buildEntryTask(entry, book) {
  const values = { title: getEntryTitle(entry) };
  return {
    title: isReceiptMissing(entry)
      ? t('cash.task.receiptTitle', values)
      : t('cash.task.questionTitle', values),
    description: joinParts(
      book?.name,
      t('cash.entryTitle', { number: entry.number }),
      formatDay(entry.date),
      formatFrancs(entry.amount),
    ),
    assignee_id: entry.created_by.id,
  };
}
