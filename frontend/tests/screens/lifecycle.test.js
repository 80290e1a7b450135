import * as Notifications from 'expo-notifications';
import { Appearance, Keyboard } from 'react-native';

import { queryClient } from '../../src/api/queryClient';
import {
  createAdmin,
  expectDrawerStatus,
  expectNoText,
  expectText,
  fill,
  openModule,
  openUrl,
  press,
  pressInDialog,
  renderApp,
  restartApp,
  resumeApp,
  select,
  setConnected,
  waitForScreen,
} from '../support';
import { createApproval, getApprovalUrl } from '../support/approvals';
import { buildPdfFile, createFileAdapters, createLocalFile } from '../support/files';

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

async function openApprovalLink() {
  openUrl(getApprovalUrl(await createApproval(admin, [admin])));
  await expectText('Tax return 2026');
}

async function restartWithPendingPhoto() {
  const adapters = createFileAdapters();
  adapters.pickers.getPendingPhoto.mockResolvedValue(createLocalFile(buildPdfFile('Photo.pdf')));
  await restartApp({ adapters });
  await expectText('Your photo was kept');
  await pressInDialog('Close');
  return adapters.pickers;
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

it('closes a dialog when a link opens another screen', async () => {
  await openDiscardDialog();

  await openApprovalLink();

  await expectNoText('Keep editing');
});

it('closes the drawer when a link opens another screen', async () => {
  await press('Menu');
  await expectDrawerStatus('open');

  await openApprovalLink();

  await expectDrawerStatus('closed');
});

it('hides a sheet while the screen of a link is above its own', async () => {
  await press('Switch company: Muster AG');
  await expectText('Switch company');

  await openApprovalLink();
  await expectNoText('Switch company');

  await press('Back');
  await expectText('Switch company');
});

it('passes the chosen appearance to the operating system, also after a restart', async () => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openModule('Settings');

  await select(/^Appearance/, 'Dark');
  await restartApp();

  expect(setNativeScheme.mock.calls).toEqual([['dark'], ['dark']]);
});

it('uses the photo of a camera that outlived the app', async () => {
  const pickers = await restartWithPendingPhoto();

  await press('Scan receipt');
  await pressInDialog('Use photo');

  await expectText('Check the receipt');
  expect(pickers.takePhoto).not.toHaveBeenCalled();
});

it('opens the camera if a recovered photo is declined', async () => {
  const pickers = await restartWithPendingPhoto();

  await press('Scan receipt');
  await pressInDialog('Take a new photo');

  await waitForScreen(() => expect(pickers.takePhoto).toHaveBeenCalled());
});

it('cancels all reminders at sign-out', async () => {
  Notifications.cancelAllScheduledNotificationsAsync.mockClear();

  await openModule('Sign out');
  await pressInDialog('Sign out');

  await expectText('E-mail me a link');
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});
