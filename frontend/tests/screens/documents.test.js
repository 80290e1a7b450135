import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { endSession } from '../../src/stores/sessionStore';
import {
  createAdmin,
  createMember,
  createNetworkError,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  pressInDialog,
  renderApp,
  restartApp,
  select,
  setRequestInterceptor,
  waitForScreen,
} from '../support';
import {
  buildPdf,
  buildPdfFile,
  createDocument,
  createFileAdapters,
  readLocalFile,
} from '../support/files';

async function openDocuments(member, adapters) {
  await renderApp(member, { adapters });
  await openModule('Documents');
}

async function listDocuments(member) {
  return (await member.api.get('/documents')).items;
}

function waitForViewer() {
  return waitForScreen(() => screen.getByTestId('web-view'));
}

it('uploads several files into a new folder', async () => {
  const admin = await createAdmin();
  await openDocuments(admin, createFileAdapters(['Lease.pdf', 'Policy.pdf'].map(buildPdfFile)));

  await press('New folder');
  await fill('Name', 'Contracts');
  await press('Save');
  await press(/Contracts/);
  await expectText('This folder is empty');
  await select('Upload', 'Choose a file');

  await waitForScreen(() => expect(screen.queryAllByText('Not shared').length).toBe(2));
  expect(await listDocuments(admin)).toMatchObject([
    { name: 'Policy.pdf', folder: 'Contracts' },
    { name: 'Lease.pdf', folder: 'Contracts' },
  ]);
});

it('sends a failed upload after a restart', async () => {
  const admin = await createAdmin();
  await openDocuments(admin, createFileAdapters([buildPdfFile('Lease.pdf')]));
  setRequestInterceptor((config, sendRequest) =>
    config.method === 'post' ? Promise.reject(createNetworkError(config)) : sendRequest(),
  );
  await select('Upload', 'Choose a file');
  await expectText('Waiting to upload');

  setRequestInterceptor(null);
  await restartApp();
  await openModule('Documents');

  await expectText('Not shared');
  expect(await listDocuments(admin)).toMatchObject([{ name: 'Lease.pdf' }]);
});

it('says why a file of another type is rejected', async () => {
  const file = { ...buildPdfFile('Notes.pdf'), data: Buffer.from('plain text') };
  await openDocuments(await createAdmin(), createFileAdapters([file]));

  await select('Upload', 'Choose a file');

  await expectText('Only PDF, JPEG, PNG and HEIC files can be uploaded.');
});

it('finds a decomposed name without accents, and shares the original under that name', async () => {
  const adapters = createFileAdapters([buildPdfFile('März Zürich.pdf'.normalize('NFD'))]);
  const admin = await createAdmin();
  await createDocument(admin, { name: 'April.pdf' });
  await openDocuments(admin, adapters);
  await select('Upload', 'Choose a file');

  await fill('Search documents', 'marz');
  await expectNoText('April.pdf');
  await press(/März Zürich\.pdf/);
  await press('Send');

  await waitForScreen(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
  const [{ name, uri }] = adapters.sharing.shareFile.mock.lastCall;
  expect([name, readLocalFile(uri)]).toEqual(['März Zürich.pdf', buildPdf()]);
});

it('shares a document with a role and a person', async () => {
  const admin = await createAdmin();
  const employee = await createMember(admin);
  await renderApp(admin, { url: (await createDocument(admin)).link });

  await press('Access');
  fireEvent(await waitForScreen(() => screen.getByLabelText('Trustees')), 'valueChange', true);
  await select('Individual people', 'Marta Silva');
  await press('Done');
  await press('Save');

  await expectText('Access saved');
  expect(await listDocuments(employee)).toMatchObject([{ visible_roles: ['trustee'] }]);
});

it('renames a document, keeping its extension, and moves it', async () => {
  const admin = await createAdmin();
  await admin.api.post('/document-folders', { path: 'Contracts' });
  await renderApp(admin, { url: (await createDocument(admin)).link });

  await select('More', 'Rename');
  await fill('Name', 'Lease 1.2');
  await press('Save');
  await expectText('Renamed');
  await select('More', 'Move');
  await select('Contracts', 'Move here');

  await expectText('Moved to “Contracts”');
  expect(await listDocuments(admin)).toMatchObject([
    { name: 'Lease 1.2.pdf', folder: 'Contracts' },
  ]);
});

it('stays in a folder that is renamed', async () => {
  const admin = await createAdmin();
  await createDocument(admin, { name: 'Lease.pdf', folder: 'Contracts' });
  await openDocuments(admin);

  await press(/Contracts/);
  await select('More', 'Rename');
  await fill('Name', 'Signed  contracts');
  await press('Save');

  await expectText('Renamed');
  await expectText('Lease.pdf');
});

it('deletes a document after a confirmation', async () => {
  const admin = await createAdmin();
  await createDocument(admin, { name: 'Lease.pdf' });
  await openDocuments(admin);

  await press(/Lease\.pdf/);
  await select('More', 'Delete');
  await pressInDialog('Delete');

  await expectText('No documents yet');
});

it('deletes the downloaded pages when the session ends', async () => {
  const admin = await createAdmin();
  await renderApp(admin, { url: (await createDocument(admin)).link });
  const page = new File((await waitForViewer()).props.allowingReadAccessToURL, '1.jpg');
  expect(page.exists).toBe(true);

  await endSession();

  expect(page.exists).toBe(false);
});

it('holds back a form until its upload has finished', async () => {
  let resumeUpload;
  const isResumed = new Promise((resolve) => (resumeUpload = resolve));
  await renderApp(await createAdmin(), {
    adapters: createFileAdapters([buildPdfFile('Lease.pdf')]),
  });
  setRequestInterceptor((config, sendRequest) =>
    config.method === 'post' ? isResumed.then(sendRequest) : sendRequest(),
  );
  await openModule('Tasks');
  await select('New task', 'Add document');
  await select('Upload', 'Choose a file');
  await expectText('Uploading · 0%');

  await press('Create task');
  await expectText('Wait until the upload has finished.');
  resumeUpload();

  await expectLabel('Remove: Lease.pdf');
  await expectNoText('Wait until the upload has finished.');
});
