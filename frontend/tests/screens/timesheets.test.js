import {
  createAdmin,
  createMember,
  expectLabel,
  expectText,
  fill,
  openModule,
  press,
  pressInDialog,
  renderApp,
} from '../support';
import { createEntry, getWeekPath, LAST_MONDAY, submitEntryForm } from '../support/timeEntries';

let admin;
let employee;

async function createEmployeeWithSubmittedWeek(name, end) {
  const member = await createMember(admin, { name, start_date: LAST_MONDAY });
  await createEntry(member, LAST_MONDAY, '08:00', end);
  await member.api.post(`${getWeekPath(member, LAST_MONDAY)}/submit`);
  return member;
}

async function getWeekStatus(member) {
  return (await member.api.get(getWeekPath(member, LAST_MONDAY))).status;
}

async function openTimesheets() {
  await renderApp(admin);
  await openModule('Timesheets');
}

beforeEach(async () => {
  admin = await createAdmin();
  employee = await createEmployeeWithSubmittedWeek('Marta Silva', '12:00');
});

it('approves all weeks except those with warnings', async () => {
  const warnedEmployee = await createEmployeeWithSubmittedWeek('Jonas Frei', '18:00');
  await openTimesheets();

  await press('Approve 1');
  await pressInDialog('Approve');

  await expectText('Week approved');
  expect(await getWeekStatus(employee)).toBe('approved');
  expect(await getWeekStatus(warnedEmployee)).toBe('submitted');
});

it('returns a week with a comment', async () => {
  await openTimesheets();
  await press('Marta Silva');

  await press('Return');
  await fill('Comment', 'Friday is missing');
  await press('Return week');

  await expectText('Returned by Anna Keller: “Friday is missing”');
});

it('reopens an approved week', async () => {
  await openTimesheets();
  await press('Marta Silva');
  await press('Approve');

  await press('Reopen');
  await fill('Comment', 'Late shift');
  await press('Reopen week');

  await expectText('Reopened by Anna Keller: “Late shift”');
});

it('lets the approver enter time for an employee', async () => {
  await openTimesheets();
  await press('Marta Silva');

  await submitEntryForm(LAST_MONDAY, '13:00', '15:00');

  await expectLabel('Worked: 6 h');
});

it('warns that editing a submitted week opens it again', async () => {
  await openTimesheets();
  await press('Marta Silva');

  await press('08:00 – 12:00');

  await expectText(/^This week is submitted/);
});

it('lets the approver delete an entry', async () => {
  await openTimesheets();
  await press('Marta Silva');

  await press('08:00 – 12:00');
  await press('Delete entry');
  await pressInDialog('Delete');

  await expectText('No hours this week');
});

it('shows a change from another phone without a refresh', async () => {
  await openTimesheets();
  await expectText('Marta Silva');

  await admin.api.post(`${getWeekPath(employee, LAST_MONDAY)}/approve`);

  await expectText('Nothing to approve');
});
