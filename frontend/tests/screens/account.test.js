import { createClockedInLeaver } from '../../../dev/scripts/testLeavers';
import { useQueueStore } from '../../src/offline/queueStore';
import { getLocalTime } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  createNetworkError,
  expectNoText,
  expectText,
  fill,
  openModule,
  PASSWORD,
  pick,
  press,
  pressInDialog,
  renderApp,
  setRequestInterceptor,
  signUpUser,
} from '../support';
import { listEntries } from '../support/timeEntries';

async function submitDeletion(password = PASSWORD) {
  await fill('Password', password);
  await press('Delete my account');
  await pressInDialog('Delete');
}

async function openDeletionFromSettings(member) {
  await renderApp(member);
  await openModule('Settings');
  await press('Delete account');
}

it('deletes the account of an employee and returns to sign-in', async () => {
  const employee = await createMember(await createAdmin());
  await openDeletionFromSettings(employee);

  await submitDeletion();

  await expectText('Your account was deleted');
  await expectText('Forgot your password?');
  await expect(employee.api.get('/me')).rejects.toThrow('401');
});

it('shows an incorrect password to a user without a company', async () => {
  await renderApp(await signUpUser());
  await press('Delete account');

  await submitDeletion('not my password');

  await expectText('This isn’t your current password.');
});

it('names the company that needs another admin', async () => {
  const admin = await createAdmin();
  await createMember(admin);
  await openDeletionFromSettings(admin);

  await submitDeletion();

  await expectText(/^You’re the only admin of Muster AG\./);
});

it('warns of unsent items and removes them with the account', async () => {
  const admin = await createAdmin();
  await renderApp(admin);
  setRequestInterceptor((config, sendRequest) => {
    if (config.url === '/clock/events') throw createNetworkError(config);
    return sendRequest();
  });
  await press('Start');
  await openModule('Settings');
  await press('Delete account');
  await expectText('One item on this phone hasn’t been sent and will be lost.');

  await submitDeletion();

  await expectText('Your account was deleted');
  expect(useQueueStore.getState().items).toEqual([]);
});

it('exports the data of a user without a company', async () => {
  await renderApp(await signUpUser());

  await press(/^My data/);

  await expectText('Export ready');
});

it('leads the admin to the running entry of a leaver', async () => {
  const admin = await createAdmin();
  await createClockedInLeaver(admin);
  await renderApp(admin);
  await expectText(/^Marta Silva no longer has access/);

  await press('Enter the real end');
  await pick('Until', '12:00');
  await press('Forgot to clock');
  await press('Save entry');

  await expectText('Entry saved');
  await expectNoText(/^Marta Silva no longer has access/);
  expect(getLocalTime((await listEntries(admin))[0].end)).toBe('12:00');
});
