const { randomUUID } = require('node:crypto');

const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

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

test('offline and rejected shift', async ({ app, t }) => {
  const employee = await createClockedInEmployee(-4);
  await app.open(employee);
  await app.press(t('tabs.TimeClock'));
  await app.expectText(t('weeks.worked'));
  await app.setOffline(true);
  await app.press(t('clock.actions.pause'));
  await app.capture('time-clock-offline');
  await app.press(t('clock.actions.stop'));
  await employee.api.post('/time-entries', {
    start: getTimestamp(-30),
    end: getTimestamp(-29),
    reason: 'Inventory',
  });
  await employee.api.delete(`/time-entries/${(await employee.api.get('/clock')).running_entry.id}`);
  await app.setOffline(false);
  await app.expectText(t('clock.rejected.status'));
  await app.capture('time-clock-rejected');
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
