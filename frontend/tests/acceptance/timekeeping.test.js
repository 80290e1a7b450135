import { shiftDay } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  generateEmail,
  openModule,
  openUrl,
  PASSWORD,
  press,
  renderApp,
  select,
  setConnected,
  waitForMailLink,
} from '../support';
import { createEntry, listEntries, submitEntryForm, THIS_MONDAY } from '../support/timeEntries';

it('1. Create an entity', async () => {
  await renderApp();

  await press('Set up your company');
  await fill('First name', 'Anna');
  await fill('Last name', 'Keller');
  await fill('E-mail', generateEmail());
  await fill('Password', PASSWORD);
  await press('Create account');
  await fill('Company name', 'Café Limmat');
  await fill('UID number (optional)', 'che999123455');
  await select('Canton', 'Zurich');
  await press('Create company');

  await expectLabel('Open tasks: 0');
  await expectLabel('Pending approvals: 0');
  await expectLabel('Unread reports: 0');
  await expectText('Not clocked in');
  await press('Switch company: Café Limmat');
  await expectText('Admin');
});

it('2. Invite an employee', async () => {
  const email = generateEmail();
  await renderApp(await createAdmin());

  await openModule('Employees');
  await press('Invite');
  await fill('E-mail', email);
  await fill('Hours at 100%', '42');
  await fill('Workload %', '80');
  await press('Send invite');
  await expectText('Invite sent');
  openUrl(await waitForMailLink(email));
  await fill('Password', PASSWORD);
  await fill('First name', 'Marta');
  await fill('Last name', 'Silva');
  await press('Accept invite');

  await press('Time');
  await expectLabel('Target: 33.6 h');
});

it('3. Overtime', async () => {
  // Hospitality has no holidays by date, so no week of the year gets a credit.
  const admin = await createAdmin({ industry: 'hospitality' });
  await renderApp(await createMember(admin, { weekly_hours: '42', workload_pct: 80 }));
  await press('Time');

  for (const dayIndex of [0, 1, 2, 3]) {
    await submitEntryForm(shiftDay(THIS_MONDAY, dayIndex), '08:00', '17:30');
  }

  await expectLabel('Overtime: +4.4 h');
});

it('4. Overlap', async () => {
  const employee = await createMember(await createAdmin());
  await createEntry(employee, THIS_MONDAY, '08:00', '12:00');
  await renderApp(employee);
  await press('Time');

  await submitEntryForm(THIS_MONDAY, '11:00', '13:00');

  await expectText('This overlaps the entry from 08:00 to 12:00.');
  expect(await listEntries(employee)).toHaveLength(1);
});

it('5. Offline clock', async () => {
  const employee = await createMember(await createAdmin());
  await renderApp(employee);
  await press('Time');
  setConnected(false);

  await press('Start');
  await expectText('Not sent yet');
  setConnected(true);
  await press('Stop');

  await expectNoText('Not sent yet');
  expect(await listEntries(employee)).toEqual([
    expect.objectContaining({ source: 'clock', end: expect.any(String) }),
  ]);
});
