import { screen } from '@testing-library/react-native';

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
import { createDocument } from '../support/files';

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
  await expectText('Step not reached');
  await press('Unchanged since the request');
  await expectText('Step 1 rejected');
  await expectText('“The van is missing”');
});

it('10. Restricted document', async () => {
  const admin = await createAdmin();
  const document = await createDocument(admin, { name: 'Salaries.pdf', visible_roles: 'admin' });

  await renderApp(await createMember(admin), { url: document.link });

  await expectText('Not found');
  expect(screen.queryByText('Salaries.pdf')).toBeNull();
});
