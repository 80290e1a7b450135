const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

test('revenue report', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.press(t('tabs.Revenue'));
  await app.capture('revenue-report');
  await app.press(t('revenue.periods.fourWeeks'));
  await app.capture('revenue-period-sheet');
  await app.press(t('revenue.periods.eightFullWeeks'));
  await app.press(t('revenue.intervals.week'));
  await app.page.getByRole('slider').click();
  await app.capture('revenue-report-weeks');
  await app.capturePdf('revenue-pdf', () => app.press(t('common.exportPdf')));
  await app.getText('TWINT').scrollIntoViewIfNeeded();
  await app.capture('revenue-split');
});

test('revenue day', async ({ app, t }) => {
  await app.openDemo('manager');
  await app.press(t('tabs.Revenue'));
  await app.press(t('revenue.days'));
  await app.capture('revenue-days');
  await app.press(t('common.back'));
  await app.press(t('revenue.enter'));
  const amounts = {
    Küche: '720.00',
    Getränke: '385.50',
    'Take-away': '94.50',
    Bar: '640.00',
    Karte: '398.00',
    TWINT: '112.00',
  };
  for (const [label, amount] of Object.entries(amounts)) await app.fill(label, amount);
  await app.capture('revenue-day');
});

test('revenue of a new company', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.press(t('tabs.Revenue'));
  await app.capture('revenue-empty');
  await app.press(t('revenue.enterDay'));
  await app.capture('revenue-day-without-types');
});

test('revenue settings', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Settings');
  await app.press(t('settings.paymentTypes'));
  await app.capture('revenue-payment-types');
  await app.press(t('common.back'));
  await app.press(t('settings.revenueTypes'));
  await app.capture('revenue-types');
  await app.press(/^Trinkgeld/);
  await app.capture('revenue-type-form');
});
