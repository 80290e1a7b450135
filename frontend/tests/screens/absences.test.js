import { getToday, shiftDay } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  createNetworkError,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openModule,
  pick,
  press,
  pressInDialog,
  renderApp,
  restartApp,
  setConnected,
  setRequestInterceptor,
} from '../support';
import { buildPdfFile, createFileAdapters } from '../support/files';

// Hospitality counts every day as a workday, so the figures hold in any year.
const YEAR = getToday().slice(0, 4);
const VACATION = { type: 'vacation', from: `${YEAR}-07-05`, to: `${YEAR}-07-11` };

let admin;
let employee;

beforeEach(async () => {
  admin = await createAdmin({ industry: 'hospitality' });
  employee = await createMember(admin, { start_date: '2020-01-01' });
});

async function listReports() {
  return (await admin.api.get('/reports')).items;
}

async function startReportWithFile(file) {
  await renderApp(employee, { adapters: createFileAdapters([file]) });
  await press('Reports');
  await expectText('No reports');
  await press('New report');
  await press('Add certificate');
  await press('Take a photo');
  await expectText(file.name);
}

it('keeps a draft with its certificate over a restart, and sends it with the defaults', async () => {
  await startReportWithFile(buildPdfFile('certificate.pdf'));
  await fill('Note (optional)', 'Fever');

  await restartApp();
  await press('Reports');
  await press(/^Draft/);
  await press('Send report');

  await expectText('Certificate');
  await expectNoText('Not sent yet');
  await expectNoText(/^Draft/);
  expect(await listReports()).toMatchObject([
    { type: 'illness', from: getToday(), to: null, unfit_pct: 100, note: 'Fever' },
  ]);
});

it('forgets a discarded draft', async () => {
  await startReportWithFile(buildPdfFile('certificate.pdf'));
  await press('Close');
  await press(/^Draft/);

  await press('Discard');
  await pressInDialog('Discard');
  await expectText('Add certificate');
  await press('Close');

  await expectText('No reports');
});

it('sends an offline report and its certificate once, despite a lost response and a restart', async () => {
  await startReportWithFile(buildPdfFile('certificate.pdf'));
  setConnected(false);
  await press('Send report');
  await expectText('Not sent yet');
  await expectText('Certificate');

  await new Promise((resolve) => {
    setRequestInterceptor(async (config, sendRequest) => {
      const response = await sendRequest();
      if (config.method === 'get') return response;
      if (config.url === '/reports') resolve();
      throw createNetworkError(config);
    });
    setConnected(true);
  });
  setRequestInterceptor(null);
  await restartApp();
  await press('Reports');

  await expectText('Certificate');
  await expectNoText('Not sent yet');
  expect(await listReports()).toMatchObject([{ certificates: [{ name: 'certificate.pdf' }] }]);
});

it('delivers a report whose certificate is rejected', async () => {
  await startReportWithFile({
    name: 'notes.pdf',
    type: 'application/pdf',
    data: Buffer.from('plain text'),
  });

  await press('Send report');

  await expectText('Rejected');
  expect(await listReports()).toMatchObject([{ status: 'submitted', certificates: [] }]);
});

it('lets an admin end and acknowledge an open report', async () => {
  const from = shiftDay(getToday(), -3);
  await employee.api.post('/reports', { type: 'accident', from, unfit_pct: 100 });
  await renderApp(admin);
  await openModule('Reports');
  await press(/^Marta Silva/);

  await pick('Set the last day', getToday());
  await expectNoText('Set the last day');
  await press('Acknowledge');

  await expectText('Acknowledged by Anna Keller');
  expect(await listReports()).toMatchObject([{ from, to: getToday(), status: 'acknowledged' }]);
});

it('shows the days used and left before a leave request is sent', async () => {
  await renderApp(employee);
  await press('Reports');
  await press('Leave');
  await press('Request leave');

  await pick('First day', VACATION.from);
  await pick('Last day', VACATION.to);
  await expectLabel('Counts as: 7 days');
  await expectLabel(`Then left in ${YEAR}: 28 days`);
  await press('Send request');

  await expectText('Cancel request');
  expect((await admin.api.get('/leave-requests')).items).toMatchObject([VACATION]);
});

it('shows the approver who else is away, and approves', async () => {
  await admin.api.post('/leave-requests', { ...VACATION, type: 'military' });
  const { id } = await employee.api.post('/leave-requests', VACATION);
  await renderApp(admin, { url: `https://rappo.example.com/links/leave?id=${id}` });

  await expectText('Military service · 5–11 Jul · Requested');
  await press('Approve');

  await expectText('Approved by Anna Keller');
});

it('subtracts a negative adjustment from the vacation balance', async () => {
  await renderApp(admin, { url: `rappo://links/employee?id=${employee.membership.employee_id}` });
  await press(`Vacation ${YEAR}`);
  await press('Adjust balance');

  await press('Minus');
  await fill('Days', '2,5');
  await press('Save');

  await expectLabel('Left: 32.5');
});

it('returns to Home with a report that waits for a connection', async () => {
  await renderApp(employee);
  await press('Report sick');
  setConnected(false);
  await expectText(/^Offline\. Reports/);

  await press('Send report');

  await expectText('Not sent yet');
  await expectText('Not clocked in');
});
