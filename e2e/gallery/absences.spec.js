const { createAdmin, createMember } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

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
  await app.getText(t('leave.adjustments.title')).scrollIntoViewIfNeeded();
  await app.capture('absences-balance-adjustments');
  await app.press(t('leave.adjustments.new'));
  await app.press(t('leave.adjustments.kinds.opening'));
  await app.capture('absences-balance-form');
});

test('report as a manager sees it', async ({ app }) => {
  await app.openDemo('manager');
  await app.openModule('Reports');
  await app.press(/^Arben Berisha/);
  await app.capture('absences-report-manager');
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
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(t('documents.sources.files')),
  ]);
  await fileChooser.setFiles({
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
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
