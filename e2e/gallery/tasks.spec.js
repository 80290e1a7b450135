const { createAdmin } = require('../../dev/scripts/testCompany');
const { test } = require('../support/fixtures');
const { captureQueryStates } = require('../support/queryStates');
const { startCardDrag } = require('../support/taskBoard');

test('task list and board', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Tasks');
  await app.capture('tasks-list');
  await app.press(t('tasks.changeStatusOf', { title: 'Renew the work permit' }));
  await app.capture('tasks-status-sheet');
  await app.press(t('common.close'));
  await app.press(t('tasks.filters.overdue'));
  await app.capture('tasks-overdue');
  await app.press(t('tasks.filters.all'));
  await app.press(t('tasks.showBoard'));
  await app.capture('tasks-board');

  const pointerY = await startCardDrag(app, 'Renew the work permit');
  const { x } = await app.page.getByTestId('column-in_progress').boundingBox();
  await app.page.mouse.move(x - 5, pointerY + 24, { steps: 5 });
  await app.page.screenshot({ path: `${app.screenshotDirectory}/tasks-board-drag.png` });
  await app.page.mouse.move(x - 100, pointerY, { steps: 5 });
  await app.page.mouse.up();

  await app.press(t('common.search'));
  await app.fill(t('tasks.search'), 'fondue');
  await app.expectText(t('states.noMatchTitle'));
  await app.capture('tasks-no-match');
});

test('task details and form', async ({ app, t }) => {
  await app.openDemo('admin');
  await app.openModule('Tasks');
  await app.press(/^Count the wine cellar/);
  await app.capture('tasks-detail');
  await app.press(t('tasks.share'));
  await app.capture('tasks-detail-share');
  await app.press(t('common.cancel'));
  await app.press(t('tasks.delete'));
  await app.capture('tasks-delete');
  await app.press(t('common.cancel'));
  await app.press(t('tasks.edit'));
  await app.capture('tasks-form');
  await app.press(t('tasks.assignee'));
  await app.capture('tasks-form-assignee');
  await app.press(t('common.close'));
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(/^Register Nina/);
  await app.fill(t('comments.write'), 'She brings it on Monday. I will upload it then.');
  await app.page.getByLabel(t('comments.send')).scrollIntoViewIfNeeded();
  await app.capture('tasks-comments');
  await app.setOffline(true);
  await app.expectText(t('states.offlineBanner'));
  await app.capture('tasks-offline');
});

test('no tasks', async ({ app, t }) => {
  await app.open(await createAdmin());
  await app.openModule('Tasks');
  await app.capture('tasks-empty');
  await app.press(t('tasks.new'));
  await app.press(t('tasks.create'));
  await app.capture('tasks-form-error');
});

test('an employee’s tasks', async ({ app, t }) => {
  await app.openDemo('employee');
  await app.openModule('Tasks');
  await app.capture('tasks-employee');
  await app.press(/^Update the allergen list/);
  await app.capture('tasks-detail-employee');
  await app.press(t('tasks.edit'));
  await app.capture('tasks-form-employee');
  await app.press(t('common.close'));
  await app.press(t('common.back'));
  await app.press(t('tasks.filters.overdue'));
  await app.capture('tasks-overdue-empty');
});

test('loading, error and offline states', async ({ app }) => {
  await app.openDemo('admin');
  await captureQueryStates(app, 'tasks', '/tasks', () => app.openModule('Tasks'));
});
