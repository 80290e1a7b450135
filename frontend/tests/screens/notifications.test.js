import { fireEvent, screen } from '@testing-library/react-native';

import { setActiveEntity } from '../../src/stores/preferencesStore';
import {
  createAdmin,
  createMember,
  createTestApi,
  expectLabel,
  expectText,
  openModule,
  press,
  renderApp,
  waitForScreen,
} from '../support';

let admin;
let trustee;

function assignTask() {
  return admin.api.post('/tasks', {
    title: 'Prepare the VAT return',
    description: 'For the last quarter',
    assignee_id: trustee.user.id,
  });
}

function expectUnreadCount(expectedCount) {
  return waitForScreen(async () =>
    expect(await trustee.api.get('/notifications/unread-count')).toEqual({
      unread_count: expectedCount,
    }),
  );
}

beforeEach(async () => {
  admin = await createAdmin();
  trustee = await createMember(admin, { role: 'trustee', name: 'Reto Meier' });
});

it('counts a new notification on the bell without a refresh', async () => {
  await renderApp(trustee);
  await expectLabel('Notifications');

  await assignTask();

  await expectLabel('Notifications, unread: 1');
});

it('opens a record of another entity', async () => {
  const ownEntity = await createTestApi(trustee.token).post('/entities', {
    name: 'Meier Treuhand',
    canton: 'BE',
  });
  setActiveEntity(ownEntity.id);
  await assignTask();
  await renderApp(trustee);
  await expectText('Meier Treuhand');

  await press('Notifications, unread: 1');
  await press('Anna Keller assigned you “Prepare the VAT return”');

  await expectText('For the last quarter');
});

it('marks the notifications of a task as read when the task is opened', async () => {
  const task = await assignTask();

  await renderApp(trustee, { url: `rappo://links/task?id=${task.id}` });

  await expectUnreadCount(0);
});

it('marks all as read from the link of the digest', async () => {
  await assignTask();
  await renderApp(trustee, { url: 'rappo://links/notifications?source=digest' });

  await press('Mark all as read');

  await expectText('All marked as read');
  await expectUnreadCount(0);
});

it('disables the digest in the settings', async () => {
  await renderApp(trustee);
  await openModule('Settings');

  const digestSwitch = await screen.findByRole('switch', {
    name: 'E-mail reminder',
    disabled: false,
  });
  fireEvent(digestSwitch, 'valueChange', false);

  await expectText('Saved');
  expect(await trustee.api.get('/notifications/settings')).toEqual({ is_digest_enabled: false });
});
