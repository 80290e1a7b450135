const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { createDocument } = require('../../dev/scripts/testDocuments');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

const NEXT_YEAR = new Date().getFullYear() + 1;

function buildPrefixPattern(text) {
  return new RegExp(`^${text}`);
}

test('reports and leave of an admin', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Reports');
  await app.capture('absences-reports');
  await app.press(/^Arben Berisha/);
  await app.capture('absences-report');
  await app.press(t('common.more'));
  await app.capture('absences-report-certificate-menu');
  await app.press(t('common.close'));
  await app.press(t('reports.edit'));
  await app.capture('absences-report-edit');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(t('absences.team'));
  await app.capture('absences-team');
  await app.press(buildPrefixPattern(t('leave.title')));
  await app.capture('absences-leave-list');
  await app.press(new RegExp(`^Marta Silva.*${t('absences.statuses.pending')}`));
  await app.expectText(t('leave.othersAway'));
  await app.capture('absences-leave-decision');
  await app.press(t('leave.reject.action'));
  await app.capture('absences-leave-reject');
});

test('absences and balance of one employee', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Employees');
  await app.press(/^Marta Silva/);
  await app
    .getText(t('leave.figures.planned'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('absences-employee-section');
  await app.getText(t('leave.figures.planned')).click();
  await app.capture('absences-balance');
  await app.getText(t('leave.adjustments.title')).evaluate((element) => element.scrollIntoView());
  await app.capture('absences-balance-adjustments');
  await app.press(t('leave.adjustments.new'));
  await app.press(t('leave.adjustments.kinds.opening'));
  await app.capture('absences-balance-form');
});

for (const role of ['manager', 'trustee']) {
  test(`report as a ${role} sees it`, async ({ app }) => {
    await app.openDemo(role);
    await app.openModule('Reports');
    await app.press(/^Arben Berisha/);
    await app.capture(`absences-report-${role}`);
  });
}

test('acknowledging, sharing and deleting a report', async ({ app, t }) => {
  const admin = await createAdmin();
  const employee = await createMember(admin, { start_date: '2020-01-01' });
  const report = await employee.api.post('/reports', {
    type: 'illness',
    from: '2026-03-02',
    to: '2026-03-06',
    unfit_pct: 50,
  });
  const certificate = await createDocument(employee, {
    name: 'Certificate.pdf',
    purpose: 'certificate',
  });
  await employee.api.put(`/reports/${report.id}/certificates/${certificate.id}`);
  await app.open(admin);
  await app.openModule('Reports');
  await app.press(/^Marta Silva/);
  await app.press(t('reports.acknowledge'));
  await app.press(t('common.more'));
  await app.press(t('reports.certificates.share'));
  await app.capture('absences-certificate-share');
  await app.press(t('reports.certificates.share'));
  await app.expectText(t('reports.certificates.shared'));
  await app.capture('absences-report-acknowledged');
  await app.press(t('reports.delete'));
  await app.capture('absences-report-delete');
  await app.press(t('common.delete'));
  await app.expectText(t('reports.emptyTitle'));
  await app.press(t('absences.team'));
  await app.capture('absences-team-empty');
});

test('all leave of one employee, with an overdrawn request', async ({ app, t }) => {
  const admin = await createAdmin();
  const employee = await createMember(admin, { start_date: `${NEXT_YEAR}-01-01` });
  for (const month of ['03', '06', '09', '11']) {
    const days = { from: `${NEXT_YEAR}-${month}-01`, to: `${NEXT_YEAR}-${month}-09` };
    const { id } = await employee.api.post('/leave-requests', { type: 'vacation', ...days });
    if (month !== '11') await admin.api.post(`/leave-requests/${id}/approve`, {});
  }
  await app.open(admin);
  await app.openModule('Employees');
  await app.press(/^Marta Silva/);
  await app.press(t('common.seeAll'));
  await app.capture('absences-employee-leave');
  await app.press(new RegExp(`${NEXT_YEAR} ${t('absences.statuses.pending')}`));
  await app.capture('absences-leave-overdrawn');
  await app.press(t('leave.reject.action'));
  await app.fill(t('common.comment'), 'No days are left. Would unpaid leave work?');
  await app.press(t('leave.reject.title'));
  await app.expectText(t('leave.reject.success'));
  await app.capture('absences-leave-rejected');
  await app.press(t('common.back'));
  await app.press(new RegExp(t('absences.statuses.approved')));
  await app.capture('absences-leave-approved');
  await app.press(t('leave.cancel.title'));
  await app.capture('absences-leave-cancel');
  await app.press(t('leave.cancel.title'));
  await app.expectText(t('leave.cancel.success'));
  await app.capture('absences-leave-cancelled');
});

test('reports without a server', async ({ app, t }) => {
  await app.openDemo('employee');
  await captureQueryStates(app, 'absences-reports', '/reports', () => app.press(t('tabs.Reports')));
});

test('leave of an employee', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.openModule('Reports');
  await app.press(t('leave.title'));
  await app.expectText(t('leave.figures.planned'));
  await app.capture('absences-leave-own');
  await app.press(t('leave.new'));
  await app.capture('absences-leave-form');
  await app.press(t('leave.send'));
  await app.capture('absences-leave-overlap');
  await app.press(t('absences.type'));
  await app.capture('absences-leave-types');
});

test('first report, offline and with an unusable file', async ({ app, t }) => {
  await app.open(await createMember(await createAdmin()));
  await app.openModule('Reports');
  await app.press(t('leave.title'));
  await app.capture('absences-leave-empty');
  await app.page.getByRole('radio', { name: t('reports.title') }).click();
  await app.capture('absences-reports-empty');
  await app.press(t('reports.new'));
  await app.capture('absences-report-form');
  await app.press(t('reports.certificates.add'));
  await app.pickFiles(t('documents.sources.files'), { 'Scan.pdf': Buffer.from('plain text') });
  await app.expectText('Scan.pdf');
  await app.press(t('common.close'));
  await app.setOffline(true);
  await app.press(buildPrefixPattern(t('reports.draft')));
  await app.capture('absences-report-draft');
  await app.press(t('reports.send'));
  await app.capture('absences-reports-unsent');
  await app.setOffline(false);
  await app.expectText(t('absences.statuses.rejected'));
  await app.capture('absences-reports-rejected');
});
