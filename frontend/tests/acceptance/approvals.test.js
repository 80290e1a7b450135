import {
  createAdmin,
  createMember,
  expectText,
  fill,
  openModule,
  press,
  renderApp,
} from '../support';
import { createApproval } from '../support/approvals';

it('9. Approval audit', async () => {
  const admin = await createAdmin();
  const trustee = await createMember(admin, { role: 'trustee', name: 'Reto Meier' });
  await createApproval(trustee, [admin, trustee]);
  await renderApp(admin);
  await openModule('Approvals');
  await press('Tax return 2026');

  await press('Reject');
  await fill('Comment', 'The van is missing');
  await press('Reject request');

  await expectText(/^Rejected on/);
  await expectText('Never opened');
  await press('Unchanged since the request');
  await expectText('Step 1 rejected');
  await expectText('“The van is missing”');
});
