const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

test('an employee reports sick in three taps, and the admin acknowledges', async ({
  createApp,
  t,
}) => {
  const admin = await createAdmin();
  const employeeApp = await createApp();
  const adminApp = await createApp();
  await employeeApp.open(await createMember(admin));
  await adminApp.open(admin);

  await employeeApp.press('Report sick');
  await employeeApp.press(t('reports.send'));

  await adminApp.press('Unread report: 1');
  await adminApp.press(/Marta Silva/);
  await adminApp.press(t('reports.acknowledge'));
  await adminApp.expectText(t('reports.acknowledged'));
});

test('a manager enters the revenue, and finds its cash in the cash book', async ({ app }) => {
  const admin = await createAdmin({ industry: 'hospitality' });
  const { id: locationId } = await admin.api.post('/locations', { name: 'Lakeside' });
  await admin.api.post('/revenue/types/suggestions');
  await admin.api.post('/revenue/payment-types/suggestions');
  await app.open(await createMember(admin, { role: 'manager', location_ids: [locationId] }));

  await app.press('Enter revenue');
  await app.pick('Date', new Date().toLocaleDateString('sv', { timeZone: 'Europe/Zurich' }));
  await app.fill('Kitchen', '1’200');
  await app.fill('Card', '775');
  await app.fill('Cash', '425.-');
  await app.press('Save day');
  await app.expectText('Day saved');

  await app.openModule('CashBook');
  await app.expectText('Cash takings');
  await app.expectText('+425.00');
});

test('a trustee goes from the clients to the checklist of one', async ({ app }) => {
  await app.openDemo('trustee');

  await app.press('Clients');
  await app.press(/^Tiefbau Ammann AG/);

  await app.expectText('Checklist');
  await app.expectText('Tiefbau Ammann AG');
});
