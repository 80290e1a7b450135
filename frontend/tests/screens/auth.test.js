import { screen, waitFor } from '@testing-library/react-native';

import {
  createAdmin,
  createTestApi,
  expectLabel,
  expectText,
  fill,
  openModule,
  openUrl,
  PASSWORD,
  press,
  pressInDialog,
  renderApp,
  setConnected,
  waitForMailLink,
} from '../support';

async function submitLogin(email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

it('shows wrong credentials inline and keeps the input', async () => {
  const { user } = await createAdmin();
  await renderApp();

  await submitLogin(user.email, 'wrong password');

  await expectText('E-mail or password is wrong.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});

it('offers a retry if the server is unreachable at sign-in', async () => {
  const { user } = await createAdmin();
  await renderApp();
  setConnected(false);
  await submitLogin(user.email, PASSWORD);
  await expectText(/can’t be reached/);
  setConnected(true);

  await press('Retry');

  await expectLabel('Switch company: Muster AG');
});

it('signs in with a magic link', async () => {
  const { user } = await createAdmin();
  await renderApp();
  await fill('E-mail', user.email);
  await press('E-mail me a link');
  await expectText('Check your e-mail');

  openUrl(await waitForMailLink(user.email));
  await press('Sign in with this link');

  await expectLabel('Switch company: Muster AG');
});

it('resets the password from a link that launches the app', async () => {
  const { email } = (await createAdmin()).user;
  await createTestApi().post('/auth/reset-links', { email });
  await renderApp(null, { url: await waitForMailLink(email) });

  await fill('New password', 'another password');
  await press('Save');

  await expectLabel('Switch company: Muster AG');
  await expect(
    createTestApi().post('/auth/login', { email, password: 'another password' }),
  ).resolves.toHaveProperty('token');
});

it('changes the password', async () => {
  await renderApp(await createAdmin());
  await openModule('Settings');
  await press('Change password');

  await fill('Current password', PASSWORD);
  await fill('New password', 'another password');
  await press('Save');

  await expectText('Password changed');
});

it('opens the inviting entity after a signed-in user accepts', async () => {
  const trustee = await createAdmin({ name: 'Alpha Treuhand' });
  await (await createAdmin()).api.post('/invites', { email: trustee.user.email, role: 'trustee' });
  await renderApp(trustee, { url: await waitForMailLink(trustee.user.email) });

  await press('Accept invite');

  await expectLabel('Switch company: Muster AG');
});

it('leads from an invalid invite link to sign-in', async () => {
  await renderApp(null, { url: 'rappo://links/invite?token=expired' });
  await expectText('This link no longer works');

  await press('Sign in');

  await expectText('New here?');
});

it('returns to sign-in when the session has ended', async () => {
  const admin = await createAdmin();
  await admin.api.post('/auth/logout');

  await renderApp(admin);

  await expectText('Your session has ended. Please sign in again.');
});

it('ends the server session on sign-out', async () => {
  const admin = await createAdmin();
  await renderApp(admin);

  await openModule('Sign out');
  await pressInDialog('Sign out');

  await expectText('New here?');
  await waitFor(() => expect(admin.api.get('/me')).rejects.toThrow('401'));
});
