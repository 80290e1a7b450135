import {
  createAdmin,
  createMember,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  renderApp,
} from '../support';

async function patchProfile(member, changes) {
  const path = `/employees/${member.membership.employee_id}`;
  const { version } = await member.api.get(path);
  return member.api.patch(path, { version, ...changes });
}

async function openProfileForm(member) {
  await renderApp(member);
  await openModule('My profile');
  await press('Edit');
}

it('saves an IBAN once its check digits are right', async () => {
  await openProfileForm(await createMember(await createAdmin()));

  await fill('IBAN', 'CH78 0999 9000 0000 1234 5');
  await press('Save');
  await expectText(/This IBAN isn’t valid/);
  await fill('IBAN', 'ch7709999000000012345');
  await press('Save');

  await expectLabel('IBAN: CH77 0999 9000 0000 1234 5');
});

it('keeps a concurrent change to another field', async () => {
  const admin = await createAdmin();
  await openProfileForm(admin);
  await fill('Phone', '079 555 01 23');
  await patchProfile(admin, { child_count: 2 });

  await press('Save');
  await expectText(/Someone else changed this/);
  await press('Save');

  await expectLabel('Phone: 079 555 01 23');
  await expectLabel('Number of children: 2');
});

it('flags a payroll change until an admin acknowledges it', async () => {
  const admin = await createAdmin();
  await patchProfile(await createMember(admin), { marital_status: 'married' });
  await renderApp(admin);
  await openModule('Employees');

  await press('Payroll data changed');
  await expectText('Married');
  await expectText('Before: Not provided');
  await press('Acknowledge');

  await expectText('Changes acknowledged');
  await expectNoText('Payroll data changed');
});

it('shows a trustee the preferences without personal data', async () => {
  await renderApp(await createMember(await createAdmin(), { role: 'trustee' }));

  await openModule('My profile');

  await expectText('Language');
  await expectNoText('Payroll data');
});
