import { CASH_BOOK_LIST } from './cashBookList';
import { CashBookScreen } from './CashBookScreen';
import { CashEntryFormScreen } from './CashEntryFormScreen';
import { CashEntryScreen } from './CashEntryScreen';
import * as translations from './locales';
import { ItemFormScreen } from '../accounting/ItemFormScreen';
import { ItemListScreen } from '../accounting/ItemListScreen';

export const cashFeature = {
  translations,
  moduleScreens: { CashBook: CashBookScreen },
  stackScreens: {
    CashEntry: CashEntryScreen,
    CashEntryForm: CashEntryFormScreen,
    CashBooks: () => <ItemListScreen list={CASH_BOOK_LIST} />,
    CashBookForm: () => <ItemFormScreen list={CASH_BOOK_LIST} />,
  },
  linkRoutes: { 'cash-entry': 'CashEntry' },
};
