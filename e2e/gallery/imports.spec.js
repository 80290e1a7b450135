const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');

const EMPLOYEE_HEADER =
  'Vorname;Name;E-Mail;Rolle;Eintritt;Pensum;Stundensaldo;Feriensaldo;Schuhgrösse';
const EMPLOYEE_LINES = [
  EMPLOYEE_HEADER,
  'Zoé;Müller;zoe.mueller@example.com;;1.4.19;80%;12:30;17,5;38',
  'François;D’Amico;francois@example.com;Standortleitung;01.09.2022;100;-3.5;25;44',
  'Nina;Roth;nina.roth@example.com;;2024-02-01;0.6',
];

function chooseFile(app, labelKey, name, lines) {
  return app.pickFiles(app.t(labelKey), { [name]: Buffer.from(lines.join('\r\n')) }, 'text/csv');
}

test('employee import', async ({ app, t }) => {
  const replaceFile = (lines) =>
    chooseFile(app, 'imports.chooseAnotherFile', 'Personal.csv', lines);
  await app.open(await createAdmin());
  await app.openModule('Employees');
  await app.press(t('imports.employees.link'));
  await app.capture('imports-employees');
  await chooseFile(app, 'imports.chooseFile', 'Personal.csv', ['Vorname;Name', 'Nina;Roth']);
  await app.expectText(t('imports.rejectedTitle'));
  await app.capture('imports-file-rejected');
  await replaceFile([EMPLOYEE_HEADER]);
  await app.expectText(t('imports.emptyTitle'));
  await app.capture('imports-file-empty');
  await replaceFile([...EMPLOYEE_LINES, 'Urs;Frei;;Koch;29.2.23;1']);
  await app.expectText(t('errors.import_has_errors'));
  await app.capture('imports-employees-errors');
  await replaceFile(EMPLOYEE_LINES);
  await app.expectText(t('imports.employees.submit', { count: 3 }));
  await app.capture('imports-employees-preview');
  await app.press(t('imports.employees.submit', { count: 3 }));
  await app.capture('imports-employees-confirmation');
  await app.press(t('imports.confirm'));
  await app.expectText(t('imports.employees.success', { count: 3 }));
  await app.capture('imports-employees-invited');
  await app.press(t('imports.employees.link'));
  await chooseFile(app, 'imports.chooseFile', 'Personal.csv', EMPLOYEE_LINES);
  await app.expectText(t('imports.nothingNew'));
  await app.capture('imports-employees-repeated');
});

test('revenue import', async ({ app, t }) => {
  const lines = Array.from({ length: 300 }, (_, index) => {
    const day = new Date(Date.UTC(2025, 0, index + 1)).toISOString().slice(0, 10);
    return `${day};${1400 + ((index * 137) % 900)}.50;${600 + ((index * 71) % 400)}.-`;
  });
  const admin = await createAdmin({ industry: 'hospitality' });
  await admin.api.post('/revenue/types/suggestions');
  await admin.api.post('/locations', { name: 'Lakeside' });
  await app.open(admin);
  await app.openModule('Revenue');
  await app.getText(t('imports.revenue.link')).scrollIntoViewIfNeeded();
  await app.capture('imports-revenue-link');
  await app.press(t('imports.revenue.link'));
  await chooseFile(app, 'imports.chooseFile', 'Umsatz 2025.csv', [
    'Datum;Küche;Getränke',
    ...lines,
  ]);
  await app.expectText(t('imports.revenue.submit', { count: 300 }));
  await app.capture('imports-revenue-preview');
  await app.setOffline(true);
  await app.capture('imports-revenue-offline');
});

test('imports in settings', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Settings');
  await app.press(t('settings.imports'));
  await app.capture('imports');
  await chooseFile(app, 'imports.chooseFile', 'Umsatz 2025.csv', ['Datum;Umsatz']);
  await app.expectText(t('imports.setUp'));
  await app.capture('imports-revenue-setup');
});
