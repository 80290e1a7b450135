import { screen } from '@testing-library/react-native';

import {
  createAdmin,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  generateEmail,
  openModule,
  press,
  pressInDialog,
  renderApp,
  restartApp,
} from '../support';

it('opens the last chosen entity after a restart', async () => {
  const admin = await createAdmin();
  await admin.api.post('/entities', { name: 'Zweit AG', canton: 'BE' });
  await renderApp(admin);

  await press('Switch company: Muster AG');
  await press('Zweit AG');
  await restartApp();

  await expectLabel('Switch company: Zweit AG');
});

it('shows a server validation error under its field', async () => {
  await renderApp(await createAdmin());
  await openModule('Settings');
  await press('Company details');

  await fill('UID number (optional)', 'CHE-999.123.456');
  await press('Save');

  await expectText(/This UID isn’t valid/);
});

it('saves over a concurrent change only on the second attempt', async () => {
  const admin = await createAdmin();
  await renderApp(admin);
  await openModule('Settings');
  await press('Company details');
  await fill('Company name', 'Mine AG');
  await admin.api.put(`/entities/${admin.membership.entity_id}`, {
    name: 'Theirs AG',
    canton: 'ZH',
    version: 1,
  });

  await press('Save');
  await expectText(/Someone else changed this/);
  await press('Save');

  await expectLabel('Switch company: Mine AG');
});

it('asks before discarding a changed form', async () => {
  await renderApp(await createAdmin());
  await openModule('Settings');
  await press('Company details');
  await fill('Company name', 'Mine AG');

  await press('Close');
  await pressInDialog('Keep editing');

  expect(await screen.findByLabelText('Company name')).toHaveDisplayValue('Mine AG');
});

it('creates a location from the invite form without losing the input', async () => {
  const admin = await createAdmin();
  const email = generateEmail();
  await renderApp(admin);
  await openModule('Employees');
  await press('Invite');
  await fill('E-mail', email);

  await press('Locations');
  await press('New location');
  await fill('Location name', 'Lakeside');
  await press('Add');
  await expectNoText('Location name');
  await press('Done');
  await press('Send invite');

  await expectText('Invite sent');
  const [location] = (await admin.api.get('/locations')).items;
  expect((await admin.api.get('/invites')).items).toMatchObject([
    { email, location_ids: [location.id] },
  ]);
});

it('proposes the only location in an invite', async () => {
  const admin = await createAdmin();
  await admin.api.post('/locations', { name: 'Lakeside' });
  await renderApp(admin);

  await press('Invite your team');

  await expectText('Lakeside');
});

it('withdraws an invite', async () => {
  const admin = await createAdmin();
  const { email } = await admin.api.post('/invites', { email: generateEmail(), role: 'trustee' });
  await renderApp(admin);
  await openModule('Employees');

  await press(email);
  await press('Withdraw invite');
  await pressInDialog('Withdraw invite');

  await expectText('Invite withdrawn');
  await expectNoText(email);
});
