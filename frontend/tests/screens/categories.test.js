import { fireEvent, screen } from '@testing-library/react-native';

import { createAdmin, expectText, openModule, press, renderApp } from '../support';

let admin;

async function saveAndListCategories() {
  await press('Save');
  await expectText('Saved');
  return (await admin.api.get('/categories')).items;
}

beforeEach(async () => {
  admin = await createAdmin();
  await admin.api.post('/categories', { name: 'Goods' });
  await admin.api.post('/categories', { name: 'Fuel' });
  await renderApp(admin);
  await openModule('Settings');
  await press('Categories');
});

it('changes the order of categories', async () => {
  await press('Change order');

  await press('Move Fuel up');

  expect(await saveAndListCategories()).toMatchObject([{ name: 'Fuel' }, { name: 'Goods' }]);
});

it('archives a category', async () => {
  await press('Goods');

  fireEvent(await screen.findByLabelText('Archived'), 'valueChange', true);

  expect((await saveAndListCategories())[0]).toMatchObject({ name: 'Goods', is_archived: true });
});
