import { createRestaurantAdmin, listRevenueDays } from '../../../dev/scripts/testRevenue';
import {
  createAdmin,
  createNetworkError,
  expectNoText,
  expectText,
  generateEmail,
  openModule,
  press,
  pressInDialog,
  renderApp,
  setRequestInterceptor,
  waitForMailLink,
  waitForScreen,
} from '../support';
import { createFileAdapters, createLocalFile, readLocalFile } from '../support/files';

function buildCsvFile(lines) {
  return { name: 'List.csv', type: 'text/csv', data: Buffer.from(lines.join('\r\n'), 'latin1') };
}

async function openImport(admin, moduleName, lines = []) {
  const adapters = createFileAdapters([buildCsvFile(lines)]);
  await renderApp(admin, { adapters });
  await openModule(moduleName);
  await press(/^Import (employees|past revenue)$/);
  return adapters;
}

it('invites the employees of a file', async () => {
  const email = generateEmail();
  await openImport(await createAdmin(), 'Employees', [
    'Vorname;Name;E-Mail;Pensum',
    `Zoé;Müller;${email};80%`,
  ]);

  await press('Choose file');
  await press('Invite 1 person');
  await pressInDialog('Import');

  await expectText('1 person invited');
  await expectNoText('Check the import');
  await expectText('Invited 1');
  await expectText('Zoé Müller');
  expect(await waitForMailLink(email)).toContain('token=');
});

it('imports past revenue after showing its total', async () => {
  const admin = await createRestaurantAdmin();
  await openImport(admin, 'Revenue', ['Datum;Küche', "9.1.26;1'200.-", '10.1.26;34,5']);

  await press('Choose file');
  await expectText('CHF 1’234.50');
  await press('Import 2 days');
  await pressInDialog('Import');

  await expectText('2 days imported');
  expect(await listRevenueDays(admin)).toHaveLength(2);
});

it('offers the import only after a cell error is corrected', async () => {
  const admin = await createRestaurantAdmin();
  const { pickers } = await openImport(admin, 'Revenue', ['Date;Total', '9.1.26;1', '29.2.26;1']);

  await press('Choose file');
  await expectText('Row 3, column A');
  await expectText(/^This date doesn’t exist/);
  await expectNoText('Import 1 day');
  pickers.pickSpreadsheet.mockResolvedValue([
    createLocalFile(buildCsvFile(['Date;Total', '9.1.26;1', '28.2.26;1'])),
  ]);
  await press('Choose another file');

  await expectText('Import 2 days');
});

it('names a missing column', async () => {
  await openImport(await createAdmin(), 'Employees', ['First name;Last name', 'Nina;Roth']);

  await press('Choose file');

  await expectText(/^These columns are missing: E-mail\./);
});

it('retries a preview after a network error', async () => {
  await openImport(await createRestaurantAdmin(), 'Revenue', ['Date;Total', '9.1.26;1']);
  setRequestInterceptor((config, sendRequest) => {
    if (config.url.startsWith('/imports')) throw createNetworkError(config);
    return sendRequest();
  });
  await press('Choose file');
  await expectText('Retry');

  setRequestInterceptor(null);
  await press('Retry');

  await expectText('Import 1 day');
});

it('hands the template to the share sheet', async () => {
  const { sharing } = await openImport(await createAdmin(), 'Employees');

  await press('Template');

  await waitForScreen(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [{ uri, name }] = sharing.shareFile.mock.lastCall;
  expect(name).toBe('Template Employees.xlsx');
  expect(readLocalFile(uri).includes('xl/workbook.xml')).toBe(true);
});
