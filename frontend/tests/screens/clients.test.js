import { createRestaurantAdmin, createRevenueDay } from '../../../dev/scripts/testRevenue';
import { getPreviousMonth } from '../../src/utils/dates';
import {
  createAdmin,
  createTestApi,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  pressInDialog,
  renderApp,
} from '../support';

async function openClients() {
  const admin = await createAdmin();
  const entity = await admin.api.post('/entities', { name: 'Zürisee AG', canton: 'ZH' });
  const entry = {
    date: `${getPreviousMonth()}-10`,
    direction: 'in',
    amount: '20.00',
    description: 'Deposit refund',
  };
  await createTestApi(admin.token, entity.id).post('/cash/entries', entry);
  await renderApp(admin);
  await openModule('Clients');
}

it('opens the filtered list of an item in its entity', async () => {
  await openClients();

  await press('1 receipt missing');

  await expectText('Deposit refund');
  await expectLabel('Switch company: Zürisee AG');
});

it('searches clients without accents', async () => {
  await openClients();
  await expectText('Ready to close');

  await fill('Search clients', 'zurisee');

  await expectNoText('Ready to close');
  await expectText('Zürisee AG');
});

it('closes the month of a client from its checklist', async () => {
  await openClients();
  await press('Zürisee AG');

  await press('Close month');
  await pressInDialog('Close month');

  await expectText(/^Month closed by Anna Keller/);
});

it('warns of missing revenue days before it closes the month', async () => {
  const admin = await createRestaurantAdmin();
  await createRevenueDay(admin, `${getPreviousMonth()}-10`);
  await renderApp(admin);
  await openModule('Month end');

  await press('Close month');

  await expectText(/revenue days are missing, and can’t be entered afterwards/);
});

it('reopens a month from its checklist', async () => {
  const admin = await createAdmin();
  await admin.api.post(`/cash/months/${getPreviousMonth()}/close`);
  await renderApp(admin);
  await openModule('Month end');

  await press('Reopen month');
  await fill('Comment', 'Receipt found');
  await press('Reopen month');

  await expectText('Close month');
});
