import * as Notifications from 'expo-notifications';
import { Keyboard } from 'react-native';

import { queryClient } from '../../src/api/queryClient';
import {
  createAdmin,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  pressInDialog,
  renderApp,
  resumeApp,
  setConnected,
} from '../support';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
  await renderApp(admin);
});

async function openDiscardDialog() {
  await openModule('Settings');
  await press('Company details');
  await fill('Company name', 'Mine AG');
  await press('Close');
  await expectText('Keep editing');
}

async function expireSession() {
  await admin.api.post('/auth/logout');
  await queryClient.invalidateQueries();
  await expectText('E-mail me a link');
}

it('notices a connection that returned in the background', async () => {
  setConnected(false);
  await expectText(/offline/i);
  setConnected(true, { isSilent: true });

  resumeApp();

  await expectNoText(/offline/i);
});

it('closes the keyboard for a dialog', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openDiscardDialog();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('closes a dialog and its changed form when the session expires', async () => {
  await openDiscardDialog();

  await expireSession();

  await expectNoText('Keep editing');
});

it('closes a sheet when the session expires', async () => {
  await press('Switch company: Muster AG');
  await expectText('Switch company');

  await expireSession();

  await expectNoText('Muster AG');
});

it('cancels all reminders at sign-out', async () => {
  Notifications.cancelAllScheduledNotificationsAsync.mockClear();

  await openModule('Sign out');
  await pressInDialog('Sign out');

  await expectText('E-mail me a link');
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});
