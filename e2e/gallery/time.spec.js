const { randomUUID } = require('node:crypto');

const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

const HOUR_MS = 3_600_000;

function getTimestamp(hourOffset) {
  return new Date(Date.now() + hourOffset * HOUR_MS).toISOString();
}

async function createClockedInEmployee(hourOffset) {
  const employee = await createMember(await createAdmin(), { start_date: '2020-01-01' });
  await employee.api.post('/clock/events', {
    id: randomUUID(),
    action: 'start',
    occurred_at: getTimestamp(hourOffset),
  });
  return employee;
}

test('time clock', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.press(t('tabs.TimeClock'));
  await app.capture('time-clock');
  await app.press(t('weeks.previous'));
  await app.press(/^11:00 – 15:00/);
  await app.fill(t('entries.pauseMinutes'), '30');
  await app.capture('time-entry-form');
});

test('empty week after an unsubmitted and then returned one', async ({ app, t }) => {
  const admin = await createAdmin();
  const employee = await createMember(admin, { start_date: '2020-01-01' });
  const day = getTimestamp(-7 * 24).slice(0, 10);
  await employee.api.post('/time-entries', {
    start: `${day}T07:00Z`,
    end: `${day}T11:00Z`,
    reason: 'Inventory',
  });
  await app.open(employee);
  await app.press(t('tabs.TimeClock'));
  await app.expectText(t('weeks.unsubmitted'));
  await app.capture('time-clock-empty');
  await app.press(t('months.openWeek'));
  await app.press(t('weeks.submit'));
  await app.expectText(t('weeks.statusNotices.submitted'));
  await app.capture('time-week-submitted');
  const [week] = (await admin.api.get('/weeks?status=submitted')).items;
  await admin.api.post(`/weeks/${week.id}/return`, { comment: 'Friday is missing' });
  await app.page.reload();
  await app.getText('Friday is missing').scrollIntoViewIfNeeded();
  await app.capture('home-returned-week');
  await app.press(/Friday is missing/);
  await app.capture('time-week-returned');
  await app.press(t('entries.add'));
  await app.press(t('entries.save'));
  await app.capture('time-entry-incomplete');
  await app.pick(t('entries.date'), day);
  await app.pick(t('entries.start'), '10:00');
  await app.pick(t('entries.end'), '01:00');
  await app.press(t('entries.reasons.forgot'));
  await app.press(t('entries.save'));
  await app.expectText(/0[89]:00 .+ 1[23]:00\.$/);
  await app.capture('time-entry-overlap');
});

test('clocking in over a manual entry', async ({ app, t }) => {
  const employee = await createMember(await createAdmin(), { start_date: '2020-01-01' });
  await employee.api.post('/time-entries', {
    start: getTimestamp(-1),
    end: getTimestamp(1),
    reason: 'Inventory',
  });
  await app.open(employee);
  await app.expectText(t('home.upNext.title'));
  await app.page.getByRole('button', { name: t('clock.actions.start'), exact: true }).click();
  await app.expectText(t('clock.overlap.title'));
  await app.capture('time-clock-overlap');
});

test('offline and rejected shift', async ({ app, t }) => {
  const employee = await createClockedInEmployee(-4);
  await app.open(employee);
  await app.press(t('tabs.TimeClock'));
  await app.expectText(t('weeks.worked'));
  await app.setOffline(true);
  await app.press(t('clock.actions.pause'));
  await app.capture('time-clock-offline');
  await app.press(t('clock.actions.stop'));
  await app.page.getByRole('tab', { name: t('tabs.Home') }).click();
  await app.capture('home-unsent-shift');
  await app.press(t('tabs.TimeClock'));
  await employee.api.post('/time-entries', {
    start: getTimestamp(-30),
    end: getTimestamp(-29),
    reason: 'Inventory',
  });
  await employee.api.delete(`/time-entries/${(await employee.api.get('/clock')).running_entry.id}`);
  await app.setOffline(false);
  await app.expectText(t('clock.rejected.status'));
  await app.capture('time-clock-rejected');
  await app.press(t('common.discard'));
  await app.capture('time-clock-discard');
  await app.press(t('common.cancel'));
  await app.openModule('Settings');
  await app.press(t('auth.signOut'));
  await app.capture('auth-sign-out-unsent');
});

test('time clock without a server', async ({ app, t }) => {
  const { api, membership } = await app.openDemo('employee');
  const [week] = (await api.get(`/weeks?employee_id=${membership.employee_id}`)).items;
  await captureQueryStates(app, 'time-clock', `/weeks/${week.id}`, () =>
    app.press(t('tabs.TimeClock')),
  );
});

test('overlong shift', async ({ app, t }) => {
  await app.open(await createClockedInEmployee(-17));
  await app.expectText(t('clock.overlong.notice'));
  await app.capture('time-overlong');
  await app.press(t('clock.overlong.action'));
  await app.capture('time-overlong-sheet');
});

test('timesheets', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Timesheets');
  await app.capture('timesheets');
  await app.press(new RegExp(`^${t('timesheets.approveAll_other', { count: '\\d+' })}`));
  await app.capture('timesheets-approve-all');
  await app.press(t('common.cancel'));
  await app.press(/^Luca Bernasconi/);
  await app.capture('timesheets-week');
  await app.press(t('timesheets.return.action'));
  await app.capture('timesheets-return-sheet');
  await app.press(t('common.close'));
  await app.press(t('weeks.previous'));
  await app.capture('timesheets-week-approved');
  await app.press(t('common.back'));
  await app.press(t('timesheets.filters.team'));
  await app.capture('timesheets-team');
  await app.press(t('timesheets.filters.returned'));
  await app.capture('timesheets-empty');
});

for (const role of ['manager', 'trustee']) {
  test(`timesheets as ${role}`, async ({ app }) => {
    await app.openDemo(role);
    await app.openModule('Timesheets');
    await app.capture(`timesheets-${role}`);
    await app.press(/^Arben Berisha/);
    await app.capture(`timesheets-week-${role}`);
  });
}
