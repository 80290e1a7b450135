import { screen } from '@testing-library/react-native';

import { fill, openModule, pick, press, waitForScreen } from './actions';
import { renderApp } from './renderApp';

export * from '../../../dev/scripts/testCash';

export async function openCashBook(member, adapters) {
  await renderApp(member, { adapters });
  await openModule('Cash book');
}

export async function fillEntryForm({ amount, description = 'Stamps', date }) {
  await press('Add entry');
  await press('Enter by hand');
  await fill('Amount CHF', amount);
  await fill('Description', description);
  if (date) await pick('Date', date);
}

export async function photographReceipt() {
  await press('Add entry');
  await press('Photograph a receipt');
}

export function expectInputValue(value) {
  return waitForScreen(() => expect(screen.queryAllByDisplayValue(value).length).toBe(1));
}
