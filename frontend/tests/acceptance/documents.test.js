import { screen } from '@testing-library/react-native';

import { createAdmin, createMember, expectText, renderApp } from '../support';
import { createDocument } from '../support/files';

it('10. Restricted document', async () => {
  const admin = await createAdmin();
  const document = await createDocument(admin, { name: 'Salaries.pdf', visible_roles: 'admin' });

  await renderApp(await createMember(admin), { url: document.link });

  await expectText('Not found');
  expect(screen.queryByText('Salaries.pdf')).toBeNull();
});
