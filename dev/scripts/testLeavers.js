const { randomUUID } = require('node:crypto');

const { createMember } = require('./testCompany');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates an employee who clocked in on the morning of their last day, and never clocked out. */
async function createClockedInLeaver(admin) {
  const lastDay = new Date(Date.now() - DAY_MS).toISOString().slice(0, 10);
  const leaver = await createMember(admin, { start_date: lastDay });
  const clockEvent = { id: randomUUID(), action: 'start', occurred_at: `${lastDay}T07:00:00Z` };
  await leaver.api.post('/clock/events', clockEvent);
  await admin.api.post(`/employees/${leaver.membership.employee_id}/remove`, { end_date: lastDay });
  return leaver;
}

module.exports = { createClockedInLeaver };
