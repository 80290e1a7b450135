import { formatMonth } from '../../src/utils/dateFormats';
import { getMonth, getToday } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  pick,
  press,
  pressInDialog,
  renderApp,
} from '../support';
import { createEntry, getWeekPath } from '../support/timeEntries';

const WEEK = '2026-W10';
const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';

let admin;
let employee;
let employeeId;

beforeEach(async () => {
  admin = await createAdmin();
  employee = await createMember(admin, { start_date: '2020-01-01' });
  employeeId = employee.membership.employee_id;
});

function reportIllness(day) {
  return employee.api.post('/reports', { type: 'illness', from: day, to: day, unfit_pct: 100 });
}

function createAdjustment(values) {
  return admin.api.post('/balance-adjustments', { employee_id: employeeId, ...values });
}

function renderWeek(member, adapters) {
  const url = `rappo:///links/week?employee_id=${employeeId}&week=${WEEK}`;
  return renderApp(member, { url, adapters });
}

function renderEmployee() {
  return renderApp(admin, { url: `rappo:///links/employee?id=${employeeId}` });
}

it('opens the current month from the time clock', async () => {
  await renderApp(employee);
  await press('Time');

  await press('Month calendar');

  await expectText(formatMonth(getMonth(getToday())));
  await expectText('Monthly statement');
});

it('adds the entry of a missing day from the calendar', async () => {
  await createEntry(employee, MONDAY, '08:00', '12:00');
  await renderWeek(employee);
  await press('Month calendar');

  await press('Tuesday, 3 March, No entry');
  await press('Add entry');
  await pick('From', '08:00');
  await pick('Until', '13:00');
  await press('Forgot to clock');
  await press('Save entry');

  await expectLabel('Tuesday, 3 March, 5 h');
});

it('prints times, absences, adjustments and signature lines on the statement', async () => {
  await createEntry(employee, MONDAY, '08:00', '12:00');
  await reportIllness(TUESDAY);
  await createAdjustment({ kind: 'payout', date: TUESDAY, minutes: -90, note: '<b>March</b>' });
  const printer = {};
  const page = new Promise((resolve) => (printer.sharePdf = resolve));
  await renderWeek(admin, { printer });
  await press('Month calendar');

  await press('Monthly statement');

  expect(await page).toMatch(
    /08:00 – 12:00.*Illness.*&lt;b&gt;March.*−1\.5 h.*signature, Marta Silva.*signature, Muster AG/s,
  );
});

it('starts the balance with a negative opening balance', async () => {
  await renderEmployee();

  await press('Adjust hours');
  await press('Minus');
  await fill('Hours', '12:20');
  await press('Save');

  await expectText('−12.33 h');
  const { items } = await admin.api.get(`/balance-adjustments?employee_id=${employeeId}`);
  expect(items).toMatchObject([{ kind: 'opening', minutes: -740 }]);
});

it('restores the balance when a payout is deleted', async () => {
  await createAdjustment({ kind: 'payout', date: getToday(), minutes: -90 });
  await renderEmployee();

  await press('Payout');
  await press('Delete');
  await pressInDialog('Delete');

  await expectText('Adjustment deleted');
  await expectText('0 h');
});

it('applies a late report once the admin reopens the approved week', async () => {
  await admin.api.post(`${getWeekPath(employee, MONDAY)}/approve`);
  await reportIllness(TUESDAY);
  await renderWeek(admin);
  await expectText(/changed after approval.*Illness 8\.4 h/s);

  await press('Reopen');
  await fill('Comment', 'Late report');
  await press('Reopen week');

  await expectLabel('Overtime: −33.6 h');
  await expectNoText(/changed after approval/);
});
