import {
  createAdmin,
  expectNoText,
  expectText,
  fill,
  openModule,
  pick,
  press,
  pressInDialog,
  renderApp,
} from '../support';

async function openSetting(admin, label) {
  await renderApp(admin);
  await openModule('Settings');
  await press(label);
}

it('creates a model with a season from a preset', async () => {
  const admin = await createAdmin();
  await openSetting(admin, 'Working-time models');

  await press('New model');
  await press('Construction');
  await press('Saturday');
  await press('Add season');
  await pick('From', '2027-05-01');
  await pick('To', '2027-09-30');
  await fill('Hours at 100%', '43:30');
  await press('Save');

  await expectText('Saved');
  expect((await admin.api.get('/working-time-models')).items[0]).toMatchObject({
    name: 'Construction',
    weekly_hours: '40.50',
    workdays: [1, 2, 3, 4, 5, 6],
    seasons: [{ first_day: '2027-05-01', last_day: '2027-09-30', weekly_hours: '43.50' }],
  });
});

it('closes a changed form without a second question after deleting its model', async () => {
  await openSetting(await createAdmin(), 'Working-time models');
  await press('New model');
  await press('Construction');
  await fill('Name', 'Site crew');
  await press('Save');
  await expectText('Saved');
  await press('Site crew');
  await fill('Name', 'Crew');

  await press('Delete');
  await pressInDialog('Delete');

  await expectNoText('Site crew');
  await expectText('New model');
});

it('strikes a holiday in later years too', async () => {
  await openSetting(await createAdmin(), 'Public holidays');

  await press('Good Friday');
  await press(/^Remove from/);
  await expectText('Saved');
  await press('Next year');

  await expectText('No day off');
});
