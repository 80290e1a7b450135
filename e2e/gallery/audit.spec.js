const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

test('the audit log', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('AuditLog');
  await app.capture('audit');
  await app.press(t('auditLog.verify'));
  await app.expectText(t('auditLog.intactTitle'));
  await app.capture('audit-verified');
  await app.press(t('common.close'));
  await app.press(t('auditLog.areas.approvals'));
  await app.capture('audit-area');
  await app.press(t('auditLog.filter'));
  await app.select(t('auditLog.person'), 'Jonas Frei');
  await app.capture('audit-filter-sheet');
  await app.press(t('auditLog.applyFilter'));
  await app.expectText(t('states.noMatchTitle'));
  await app.capture('audit-no-match');
});

test('a broken chain', async ({ app, t }) => {
  await app.overrideResponse('/audit-verification', { is_intact: false, valid_event_count: 41 });
  await app.openDemo('admin');
  await app.openModule('AuditLog');
  await app.press(t('auditLog.verify'));
  await app.expectText(t('auditLog.brokenTitle'));
  await app.capture('audit-broken');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('trustee');
  await captureQueryStates(app, 'audit', '/audit-events', () => app.openModule('AuditLog'));
});
