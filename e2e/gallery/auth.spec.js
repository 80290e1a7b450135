const { createAdmin, generateEmail, signUpUser } = require('../../dev/scripts/testCompany');
const { waitForMailLink } = require('../../dev/scripts/testMail');
const { test } = require('../support/fixtures');

async function openPastedLink(app, link) {
  await app.press(app.t('auth.pasteLink'));
  await app.fill(app.t('auth.link'), link);
  await app.press(app.t('auth.openLink'));
}

test('sign in and sign up', async ({ app, t }) => {
  await app.open();
  await app.fill(t('common.email'), 'anna@example.com');
  await app.fill(t('common.password'), 'not my password');
  await app.press(t('auth.signIn'));
  await app.expectText(t('errors.invalid_credentials'));
  await app.capture('auth-sign-in');
  await app.press(t('auth.requestMagicLink'));
  await app.expectText(t('auth.linkSentTitle'));
  await app.capture('auth-link-sent');
  await app.press(t('common.back'));
  await app.press(t('auth.setUpCompany'));
  await app.fill(t('common.firstName'), 'Anna');
  await app.press(t('auth.signUp'));
  await app.capture('auth-sign-up');
  await app.press(t('common.close'));
  await app.capture('auth-discard-dialog');
});

test('sign in without a server', async ({ app, t }) => {
  await app.open();
  await app.fill(t('common.email'), 'anna@example.com');
  await app.fill(t('common.password'), 'not my password');
  await app.setOffline(true);
  await app.press(t('auth.signIn'));
  await app.expectText(t('errors.network_error'));
  await app.capture('auth-sign-in-unreachable');
  await app.setOffline(false);
  await openPastedLink(app, 'example.com');
  await app.expectText(t('auth.notRappoLink'));
  await app.capture('auth-paste-link');
});

test('mail links', async ({ app, t }) => {
  const email = generateEmail();
  await (await createAdmin()).api.post('/invites', { email, role: 'employee', first_name: 'Nina' });
  await app.open();
  await openPastedLink(app, await waitForMailLink(email));
  await app.expectText('Muster AG');
  await app.capture('auth-accept-invite');
  for (const purpose of ['invite', 'magic', 'reset']) {
    await app.open();
    await openPastedLink(app, `rappo://links/${purpose}?token=expired`);
    await app.expectText(t(`auth.linkTitles.${purpose}`));
    await app.capture(`auth-link-${purpose}`);
  }
  await app.fill(t('auth.newPassword'), 'another password');
  await app.press(t('common.save'));
  await app.expectText(t('errors.link_invalid'));
  await app.capture('auth-link-reset-expired');
});

test('first company', async ({ app, t }) => {
  await app.open(await signUpUser());
  await app.expectText(t('entities.welcomeMessage'));
  await app.capture('entities-welcome');
  await app.press(t('auth.setUpCompany'));
  await app.capture('entities-create');
  await app.press(t('entities.industry'));
  await app.capture('entities-industry-sheet');
  await app.press(t('industries.hospitality'));
  await app.press(t('entities.canton'));
  await app.capture('entities-canton-sheet');
});
