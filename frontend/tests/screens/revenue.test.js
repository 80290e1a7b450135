import { screen } from '@testing-library/react-native';

import {
  createRestaurantAdmin,
  createRevenueDay,
  listRevenueDays,
} from '../../../dev/scripts/testRevenue';
import { getMonth, getToday, shiftDay } from '../../src/utils/dates';
import {
  createAdmin,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  pick,
  press,
  renderApp,
  waitForScreen,
} from '../support';

const SAVED_DATE = shiftDay(getToday(), -2);

async function createAdminWithSavedDay() {
  const admin = await createRestaurantAdmin();
  await createRevenueDay(admin, SAVED_DATE);
  return admin;
}

async function openDayForm(admin) {
  await renderApp(admin);
  await press('Revenue');
  await press('Enter revenue');
}

it('sets up types and a location from the first day without losing the amounts', async () => {
  await openDayForm(await createAdmin({ industry: 'hospitality' }));
  await expectText(/^Payment types say/);
  await press('Use suggested set');
  await fill('Cash', '12,5');
  await press('Use suggested set');
  await fill('Drinks', '12.50');

  await press('New location');
  await fill('Location name', 'Lakeside');
  await press('Add');
  await expectNoText('Location name');
  await press('Save day');

  await expectText('CHF 12.50');
});

it('opens an existing day for editing', async () => {
  const admin = await createAdminWithSavedDay();
  await openDayForm(admin);

  await pick('Date', SAVED_DATE);
  await waitForScreen(() => expect(screen.getByLabelText('Kitchen')).toHaveDisplayValue('100.00'));
  await fill('Drinks', '20');
  await fill('Card', '120');
  await press('Save day');

  await expectText('Day saved');
  expect(await listRevenueDays(admin)).toMatchObject([{ sales_amount: '120.00' }]);
});

it('keeps typed amounts when the chosen date has a saved day', async () => {
  await openDayForm(await createAdminWithSavedDay());
  await fill('Kitchen', '55');

  await pick('Date', SAVED_DATE);

  await expectText(/already saved with CHF 100.00/);
  expect(screen.getByLabelText('Kitchen')).toHaveDisplayValue('55');
});

it('disables saving a day of a closed month', async () => {
  const admin = await createRestaurantAdmin();
  await admin.api.post(`/cash/months/${getMonth(getToday())}/close`);

  await openDayForm(admin);

  await expectText(/^Month closed by Anna Keller/);
  expect(screen.getByRole('button', { name: 'Save day' })).toBeDisabled();
});

it('names the missing day in the report', async () => {
  await renderApp(await createAdminWithSavedDay());

  await press('Revenue');

  await expectText(/^Lakeside has no entry for \d\d\./);
});

it('prints a location name as typed', async () => {
  const admin = await createAdminWithSavedDay();
  await admin.api.put(`/locations/${admin.location.id}`, { name: '<b>&"', version: 1 });
  const printer = { sharePdf: jest.fn() };
  await renderApp(admin, { adapters: { printer } });
  await press('Revenue');
  await expectLabel('Sales chart');

  await press('Export PDF');

  expect(printer.sharePdf.mock.lastCall[0]).toContain('&lt;b&gt;&amp;&quot;');
});
