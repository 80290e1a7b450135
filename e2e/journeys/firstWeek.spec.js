const { generateEmail, PASSWORD } = require('../../dev/scripts/testCompany');
const { waitForMailLink } = require('../../dev/scripts/testMail');
const { test } = require('../support/fixtures');

async function fillAccount(app, firstName, lastName) {
  await app.fill('First name', firstName);
  await app.fill('Last name', lastName);
  await app.fill('Password', PASSWORD);
}

async function inviteMember(ownerApp, role) {
  const email = generateEmail();
  await ownerApp.openModule('Employees');
  await ownerApp.press('Invite');
  await ownerApp.fill('E-mail', email);
  await ownerApp.select('Role', role);
  await ownerApp.press('Send invite');
  return waitForMailLink(email);
}

async function acceptInvite(app, link, firstName, lastName) {
  await app.open();
  await app.press('Paste a link');
  await app.fill('Link', link);
  await app.press('Open link');
  await fillAccount(app, firstName, lastName);
  await app.press('Accept invite');
  await app.expectText('Open tasks');
}

test('a company goes from sign-up to an approved week', async ({ createApp }) => {
  const owner = await createApp();
  const employee = await createApp();
  const trustee = await createApp();

  await test.step('the owner signs up and creates a company', async () => {
    await owner.open();
    await owner.press('Set up your company');
    await owner.fill('E-mail', generateEmail());
    await fillAccount(owner, 'Anna', 'Keller');
    await owner.press('Create account');
    await owner.fill('Company name', 'Café Limmat');
    await owner.select('Canton', 'Zurich');
    await owner.press('Create company');
  });

  await test.step('an employee and a trustee accept their invites', async () => {
    await acceptInvite(employee, await inviteMember(owner, 'Employee'), 'Marta', 'Silva');
    await acceptInvite(trustee, await inviteMember(owner, 'Trustee'), 'Reto', 'Meier');
  });

  await test.step('the employee clocks in offline, clocks out online and submits', async () => {
    await employee.press('Time');
    await employee.setOffline(true);
    await employee.press('Start');
    await employee.expectText('Not sent yet');
    await employee.setOffline(false);
    await employee.expectText('Running');
    await employee.press('Stop');
    await employee.press('Submit week');
  });

  await test.step('the owner approves the week', async () => {
    await owner.press('Home');
    await owner.press('Week to approve: 1');
    await owner.press(/^Marta Silva/);
    await owner.press('Approve');
    await owner.expectText('Week approved');
  });

  await test.step('the employee and the trustee see the approval', async () => {
    await employee.expectText(/^Approved and locked by Anna Keller/);
    await trustee.openModule('Timesheets');
    await trustee.press(/^Marta Silva/);
    await trustee.expectText(/^Approved and locked by Anna Keller/);
  });
});
