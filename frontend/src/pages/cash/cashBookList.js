import { BookLocationField } from './components/BookLocationField';
import { formatFrancs } from '../../utils/money';

/** @type {import('../accounting/hooks').ItemList} */
export const CASH_BOOK_LIST = {
  path: '/cash/books',
  resource: 'cash',
  textKey: 'cashBooks',
  formRoute: 'CashBookForm',
  icon: 'cash-register',
  permission: 'manage_accounting',
  defaultValues: { account_number: '1000', location_id: null },
  Fields: BookLocationField,
  describeItem: (book) => formatFrancs(book.balance),
  errorFields: { location_has_cash_book: 'location_id', cash_book_not_empty: 'is_archived' },
};
