const { format } = require('date-fns/format');
const { subMonths } = require('date-fns/subMonths');

const { createAdmin } = require('../../dev/scripts/testCompany');
const { createRestaurantAdmin, createRevenueDay } = require('../../dev/scripts/testRevenue');
const { expect, test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');

test('revenue report', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.press(t('tabs.Revenue'));
  await app.capture('revenue-report');
  await app.press(t('revenue.periods.fourWeeks'));
  await app.capture('revenue-period-sheet');
  await app.press(t('revenue.periods.custom'));
  await app.capture('revenue-period-custom');
  await app.press(t('common.close'));
  await app.select(t('revenue.periods.fourWeeks'), t('revenue.periods.eightFullWeeks'));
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
  await app.expectText('TWINT');
  await app.press(t('revenue.saveDay'));
  await app.expectText(t('revenue.closedDayTitle'));
  await app.capture('revenue-day-closed-dialog');
  await app.press(t('common.cancel'));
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

test('the trustee’s view', async ({ app, t }) => {
  await app.openDemo('trustee');
  await app.openModule('Revenue');
  await app.capture('revenue-report-trustee');
  await app.press(t('common.seeAll'));
  await app.press(new RegExp(`^Old Town ${t('revenue.missing')}`));
  await app.capture('revenue-day-trustee-missing');
  await app.press(t('common.back'));
  await app.press(t('common.previousMonth'));
  await app.capture('revenue-days-complete');
  await app.press(t('common.all'));
  await app.capture('revenue-days-locations');
  await app.getText('Lakeside').click();
  await app.capture('revenue-day-trustee');
});

test('a saved day', async ({ app, t }) => {
  const admin = await createRestaurantAdmin();
  const month = format(subMonths(new Date(), 1), 'yyyy-MM');
  await createRevenueDay(admin, `${month}-28`);
  await app.open(admin);
  await app.press(t('home.actions.enterRevenue'));
  await app.fill('Kitchen', '55');
  await app.pick(t('revenue.date'), `${month}-28`);
  await app.expectText(t('revenue.loadSavedDay'));
  await app.capture('revenue-day-replacing');
  await app.press(t('revenue.loadSavedDay'));
  await app.press(t('common.delete'));
  await app.capture('revenue-day-delete');
  await app.press(t('common.cancel'));
  await admin.api.post(`/cash/months/${month}/close`);
  await expect(app.page.getByRole('button', { name: t('revenue.saveDay') })).toBeDisabled();
  await app.capture('revenue-day-locked');
  await app.press(t('common.close'));
  await app.press(t('tabs.Revenue'));
  await app.select(t('revenue.periods.fourWeeks'), t('revenue.periods.lastMonth'));
  await app.capture('revenue-report-single-day');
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

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'revenue', '/revenue/report', () => app.openModule('Revenue'));
});
