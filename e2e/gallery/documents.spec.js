const { createAdmin } = require('../../dev/scripts/testCompany');
const { buildPdf, createDocument } = require('../../dev/scripts/testDocuments');
const { expect, test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

async function uploadFiles(app, dataByName) {
  await app.press(app.t('documents.upload'));
  await app.pickFiles(app.t('documents.sources.files'), dataByName);
}

test('folders and search', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Documents');
  await app.expectText('Contracts');
  await app.capture('documents');
  await app.press(/^Contracts/);
  await app.capture('documents-folder');
  await app.press(/^Staff \d/);
  await app.capture('documents-subfolder');
  await app.press(t('common.more'));
  await app.capture('documents-folder-menu');
  await app.press(t('common.close'));
  await app.press('Contracts');
  await app.expectText('Lease Lakeside.pdf');
  await app.press(t('menu.Documents'));
  await app.fill(t('documents.search'), 'staff');
  await app.expectText('Contract Marta Silva.pdf');
  await app.capture('documents-search');
  await app.fill(t('documents.search'), 'xyz');
  await app.expectText(t('states.noMatchTitle'));
  await app.capture('documents-search-no-match');
});

test('viewer and its actions', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Documents');
  await app.fill(t('documents.search'), 'handbook');
  await expect(app.getText('Contracts')).toBeHidden();
  await app.press(/^Staff handbook/);
  await expect(app.page.getByAltText(t('documents.page', { number: 1 }))).toBeVisible();
  await app.capture('documents-viewer');
  await app.press(t('common.more'));
  await app.capture('documents-viewer-menu');
  await app.press(t('documents.rename'));
  await app.capture('documents-viewer-rename');
  await app.press(t('common.close'));
  await app.select(t('common.more'), t('documents.move'));
  await app.press('Staff');
  await app.capture('documents-viewer-move');
  await app.press(t('common.close'));
  await app.select(t('common.more'), t('common.delete'));
  await app.capture('documents-viewer-delete');
  await app.press(t('common.cancel'));
  await app.press(t('documents.access'));
  await app.capture('documents-access');
  await app.select(t('documents.people'), 'Marta Silva');
  await app.capture('documents-access-people');
});

test('first uploads', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Documents');
  await app.capture('documents-empty');
  await app.press(t('documents.newFolder'));
  await app.fill(t('common.name'), 'Bank');
  await app.capture('documents-folder-new');
  await app.press(t('common.save'));
  await app.press(/^Bank/);
  await app.capture('documents-folder-empty');
  await app.press(t('documents.upload'));
  await app.capture('documents-upload');
  await app.press(t('common.close'));
  await uploadFiles(app, { 'Notes.pdf': Buffer.from('text'), 'Januar.pdf': buildPdf() });
  await app.expectText(t('documents.notShared'));
  await app.setOffline(true);
  await uploadFiles(app, { 'März Zürich.pdf': buildPdf() });
  await app.expectText(t('documents.waiting'));
  await app.capture('documents-upload-offline');
  // A route that never answers keeps the upload running.
  await app.page.route(/purpose=general/, () => {});
  await app.setOffline(false);
  await app.expectText(t('documents.uploading', { percent: 0 }));
  await app.capture('documents-upload-running');
});

test('damaged and deleted file', async ({ app, t }) => {
  const admin = await createAdmin();
  const { id } = await createDocument(admin, {
    name: 'Statement.pdf',
    data: Buffer.from('%PDF-1.7\ntruncated'),
  });
  await app.open(admin);
  await app.openModule('Documents');
  await app.press(/^Statement/);
  await app.expectText(t('documents.previewStatus.damaged.title'));
  await app.capture('documents-viewer-damaged');
  await admin.api.delete(`/documents/${id}`);
  await app.expectText(t('states.notFoundTitle'));
  await app.capture('documents-not-found');
});

test('documents in a form', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Tasks');
  await app.press(t('tasks.new'));
  await app.select(t('documents.add'), 'Hygiene checklist.pdf');
  await app.capture('documents-field-picker');
  await app.press(t('common.done'));
  await app.capture('documents-field');
});

test('an employee’s documents', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.openModule('Documents');
  await app.capture('documents-employee');
  await app.press(/^Hygiene checklist/);
  await expect(app.page.getByAltText(t('documents.page', { number: 1 }))).toBeVisible();
  await app.capture('documents-viewer-employee');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'documents', '/documents', () => app.openModule('Documents'));
});
