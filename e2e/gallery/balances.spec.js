const { format, setDate, startOfISOWeek, subMonths, addDays } = require('date-fns');

const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

/** Returns the admin of a company in which a report arrived after its week was approved. */
async function createOutdatedWeek() {
  const admin = await createAdmin();
  const monday = startOfISOWeek(setDate(subMonths(new Date(), 1), 14));
  const formatWeekday = (offset) => format(addDays(monday, offset), 'yyyy-MM-dd');
  const employee = await createMember(admin, { start_date: '2020-01-01' });
  // The first entry lies so far back that reading the balance refreshes the list of changed weeks.
  for (const offset of [-70, -7, -6, -5, -3, 0, 1, 2, 7, 8, 9, 10]) {
    const day = formatWeekday(offset);
    const times = { start: `${day}T07:00Z`, end: `${day}T16:00Z`, pause_min: 30 };
    await employee.api.post('/time-entries', { ...times, reason: 'Off site' });
  }
  const weekPath = `/weeks/${employee.membership.employee_id}_${format(monday, "RRRR-'W'II")}`;
  await admin.api.post(`${weekPath}/approve`);
  const report = { type: 'illness', from: formatWeekday(3), to: formatWeekday(4), unfit_pct: 100 };
  await employee.api.post('/reports', report);
  await admin.api.get(weekPath);
  return admin;
}

test('month calendar and statement', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.press(t('tabs.TimeClock'));
  await app.press(t('months.title'));
  await app.capture('balances-month-current');
  await app.press(t('common.previousMonth'));
  await app.capture('balances-month');
  await app.capturePdf('balances-statement', () => app.press(t('statement.title')));
  await app.press(/, [\d.]+ h$/);
  await app.capture('balances-day-sheet');
  await app.press(t('common.close'));
  await app.getText(t('months.weeks')).scrollIntoViewIfNeeded();
  await app.capture('balances-month-figures');
});

test('month without employment and offline', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('TimeClock');
  await app.press(t('months.title'));
  await app.capture('balances-month-hourly');
  await app.press(t('common.previousMonth'));
  await app.press(t('common.previousMonth'));
  await app.capture('balances-month-empty');
  await app.setOffline(true);
  await app.press(t('common.previousMonth'));
  await app.capture('balances-month-offline');
});

test('adjustments', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.press(/^Marta Silva/);
  await app.getText(t('balances.kinds.opening')).scrollIntoViewIfNeeded();
  await app.capture('balances-section');
  await app.getText(t('balances.kinds.opening')).click();
  await app.capture('balances-adjustment-form');
  await app.press(t('balances.kind'));
  await app.capture('balances-adjustment-kinds');
});

test('changed week and missing days', async ({ app, t }) => {
  await app.open(await createOutdatedWeek());
  await app.openModule('Timesheets');
  await app.press(`${t('timesheets.filters.outdated')} 1`);
  await app.capture('balances-changed-weeks');
  await app.press(/^Marta Silva/);
  await app.capture('balances-changed-week');
  await app.press(t('timesheets.reopen.action'));
  await app.fill(t('common.comment'), 'Late report');
  await app.capture('timesheets-reopen-sheet');
  await app.press(t('timesheets.reopen.title'));
  await app.expectText(t('weeks.credited'));
  await app.capture('balances-week-credits');
  await app.press(t('months.title'));
  await app.capture('balances-month-missing');
  await app.press(new RegExp(`${t('months.states.missing')}$`));
  await app.capture('balances-day-missing');
});
