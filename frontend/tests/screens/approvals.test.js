import {
  createAdmin,
  createMember,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  renderApp,
  select,
  waitForScreen,
} from '../support';
import { createApproval, getApprovalUrl } from '../support/approvals';
import { createDocument } from '../support/files';

let admin;
let employee;

beforeEach(async () => {
  admin = await createAdmin();
  employee = await createMember(admin);
});

it('raises a request with a document and reordered approvers', async () => {
  const document = await createDocument(admin, { name: 'Accounts.pdf' });
  await renderApp(admin);
  await openModule('Approvals');

  await press('New request');
  await fill('Title', 'Accounts 2026');
  await select('Type', 'Annual accounts');
  await select('Add document', 'Accounts.pdf');
  await press('Done');
  await select('Add approver', 'Anna Keller');
  await select('Add approver', 'Marta Silva');
  await press('Move Marta Silva up');
  await press('Send request');

  await expectText('Opens after Marta Silva');
  expect((await employee.api.get('/approvals')).items[0].document_ids).toEqual([document.id]);
});

it('offers the decision as soon as the previous step is approved', async () => {
  const approval = await createApproval(admin, [admin, employee]);
  await renderApp(employee, { url: getApprovalUrl(approval) });
  await expectText('Opens after Anna Keller');

  await admin.api.post(`/approvals/${approval.id}/decisions`, { decision: 'approved' });
  await press('Approve');
  await press('Approve request');

  await expectText(/^Approved on/);
});

it('edits a request before the first decision', async () => {
  await renderApp(admin, { url: getApprovalUrl(await createApproval(admin, [employee, admin])) });

  await select('More', 'Edit request');
  await press('Remove Marta Silva');
  await press('Save');

  await expectText('Your turn');
});

it('withdraws a pending request', async () => {
  await renderApp(admin, { url: getApprovalUrl(await createApproval(admin, [employee])) });

  await select('More', 'Withdraw request');
  await fill('Comment', 'Sent too early');
  await press('Withdraw request');

  await expectText('Withdrawn before the decision');
});

it('starts a new request from a withdrawn one', async () => {
  const approval = await createApproval(admin, [employee, admin]);
  await admin.api.post(`/approvals/${approval.id}/withdraw`, {});
  await renderApp(admin, { url: getApprovalUrl(approval) });

  await press('New request');
  await press('Send request');

  await expectText('Opens after Marta Silva');
});

it('exports the history with hashes and escaped comments', async () => {
  const document = await createDocument(admin);
  const approval = await createApproval(admin, [admin], { document_ids: [document.id] });
  await admin.api.post(`/approvals/${approval.id}/decisions`, {
    decision: 'approved',
    comment: '<b>&"',
  });
  const printer = { sharePdf: jest.fn() };
  await renderApp(admin, { url: getApprovalUrl(approval), adapters: { printer } });

  await press('Export PDF');

  await waitForScreen(() => expect(printer.sharePdf).toHaveBeenCalled());
  const [pageHtml] = printer.sharePdf.mock.lastCall;
  expect(pageHtml).toContain(document.sha256);
  expect(pageHtml).toContain('&lt;b&gt;&amp;&quot;');
});

it('filters the audit log by person', async () => {
  await renderApp(admin);
  await openModule('Audit log');
  await expectText('Company “Muster AG” created');

  await press('Filter');
  await select('Person', 'Marta Silva');
  await press('Show events');

  await expectNoText('Company “Muster AG” created');
  await expectText('Joined as Employee');
});
