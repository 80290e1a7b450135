import { io } from 'socket.io-client';

import { getToday, shiftDay } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  expectNoText,
  expectText,
  fill,
  openModule,
  pick,
  press,
  pressInDialog,
  renderApp,
  select,
} from '../support';

function fetchEmployee(admin, member) {
  return admin.api.get(`/employees/${member.membership.employee_id}`);
}

async function openContractTab(admin, member) {
  await renderApp(admin, { url: `rappo://links/employee?id=${member.membership.employee_id}` });
  await press('Contract');
}

function waitForSocketEvent(socket, eventName, isMatch = () => true) {
  return new Promise((resolve) => socket.on(eventName, (event) => isMatch(event) && resolve()));
}

async function removeEmployee() {
  await press('Remove employee');
  await expectText(/^Remove .+\?$/);
  await press('Remove employee');
}

it('searches the list without accents', async () => {
  const admin = await createAdmin();
  await createMember(admin, { name: 'Zoë Müller' });
  await renderApp(admin);
  await openModule('Employees');
  await expectText('Admin · Hourly');

  await fill('Search by name', 'zoe muller');

  await expectNoText('Admin · Hourly');
  await expectText('Zoë Müller');
});

it('shows the errors of a contract under their fields', async () => {
  const admin = await createAdmin();
  await openContractTab(admin, await createMember(admin));
  await press('Change contract');

  await fill('Workload %', '101');
  await press('Save');
  await expectText('Enter a value from 1 to 100.');

  await fill('Workload %', '80');
  await pick('Valid from', '2090-03-01');
  await pick('Fixed term until', '2090-02-28');
  await press('Save');
  await expectText('Choose 01.03.2090 or later.');
});

it('adds a contract with the terms of the chosen model', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin);
  const presets = (await admin.api.get('/working-time-presets')).items;
  const { terms } = presets.find(({ industry }) => industry === 'construction');
  await admin.api.post('/working-time-models', { name: 'Site', ...terms });
  await openContractTab(admin, member);
  await press('Change contract');

  await select('Working-time model', 'Site');
  await fill('Workload %', '80');
  await fill('Vacation weeks a year', '5,5');
  await press('Save');

  await expectText('80% · 32.4 h a week');
  expect((await fetchEmployee(admin, member)).contracts).toMatchObject([
    { workload_pct: 100, max_weekly_hours: 45 },
    { workload_pct: 80, max_weekly_hours: 50, vacation_weeks: '5.50' },
  ]);
});

it('removes an employee and invites them again', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin, { workload_pct: 60 });
  await openContractTab(admin, member);

  await removeEmployee();
  await expectText('Last day saved');
  await press('Invite again');
  await press('Send invite');

  await expectText('Invite sent');
  expect((await fetchEmployee(admin, member)).contracts).toMatchObject([
    { valid_until: getToday() },
    { valid_from: shiftDay(getToday(), 1), workload_pct: 60 },
  ]);
});

it('closes the record of an employee who is removed before their start date', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin, { start_date: shiftDay(getToday(), 30) });
  await openContractTab(admin, member);

  await removeEmployee();

  await expectText('Last day saved');
  await expectNoText('Employee record');
});

it('explains why the last admin cannot be demoted', async () => {
  const admin = await createAdmin();
  await openContractTab(admin, admin);
  await press('Role and locations');

  await select('Role', 'Employee');
  await press('Save');
  await pressInDialog('Save');

  await expectText('A company needs at least one admin. Make someone else an admin first.');
});

it('closes the entity for an admin who removes themselves', async () => {
  const admin = await createAdmin();
  await createMember(admin, { role: 'admin' });
  await openContractTab(admin, admin);

  await removeEmployee();

  await expectText('Set up your company');
  await expectNoText('Muster AG');
});

it('sends no event of the entity to the open socket of a removed member', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin);
  const socket = io(process.env.TEST_API_URL, {
    auth: { token: member.token },
    transports: ['websocket'],
  });
  await waitForSocketEvent(socket, 'connect');
  // Events arrive in order, so each awaited one proves that no earlier one is still on its way.
  const sendAndAwaitEvent = (sendRequest, resource) =>
    Promise.all([
      waitForSocketEvent(socket, 'changed', (event) => event.resource === resource),
      sendRequest(),
    ]);
  await sendAndAwaitEvent(() => admin.api.post('/locations', { name: 'Lakeside' }), 'locations');
  const entityEvents = [];
  socket.on('changed', (event) => event.entity_id && entityEvents.push(event));

  const removalPath = `/employees/${member.membership.employee_id}/remove`;
  await sendAndAwaitEvent(
    () => admin.api.post(removalPath, { end_date: getToday() }),
    'memberships',
  );
  await admin.api.post('/locations', { name: 'Harbour' });
  await sendAndAwaitEvent(
    () => member.api.post('/entities', { name: 'Zweit AG', canton: 'BE' }),
    'memberships',
  );

  socket.disconnect();
  expect(entityEvents.filter((event) => event.entity_id === admin.membership.entity_id)).toEqual(
    [],
  );
});
