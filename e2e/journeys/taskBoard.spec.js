const { createAdmin } = require('../../dev/scripts/testCompany');
const { expect, test } = require('../support/fixtures');
const { startCardDrag } = require('../support/taskBoard');

const TITLE = 'Count the wine cellar';

test('a card is dragged across the task board', async ({ app }) => {
  const { mouse } = app.page;
  const admin = await createAdmin();
  const { id } = await admin.api.post('/tasks', { title: TITLE });
  const fetchTask = () => admin.api.get(`/tasks/${id}`);
  const getColumn = (status) => app.page.getByTestId(`column-${status}`);
  await app.open(admin);
  await app.openModule('Tasks');
  await app.press('Show board');

  await test.step('a drop on its own column changes nothing', async () => {
    const pointerY = await startCardDrag(app, TITLE);
    await mouse.move(120, pointerY + 150, { steps: 5 });
    await mouse.up();

    await expect(app.page.getByTestId('drag-preview')).toBeHidden();
    expect(await fetchTask()).toMatchObject({ status: 'open', version: 1 });
  });

  await test.step('a drop on the next column changes the status', async () => {
    const pointerY = await startCardDrag(app, TITLE);
    const { x } = await getColumn('in_progress').boundingBox();
    await mouse.move(x + 20, pointerY, { steps: 5 });
    await mouse.up();

    await app.expectText('Moved to “In progress”');
    await expect(getColumn('in_progress')).toContainText(TITLE);
    expect(await fetchTask()).toMatchObject({ status: 'in_progress', version: 2 });
  });

  await test.step('a move from another phone ends the drag', async () => {
    await startCardDrag(app, TITLE);
    await admin.api.patch(`/tasks/${id}`, { version: 2, status: 'open' });

    await expect(app.page.getByTestId('drag-preview')).toBeHidden();
    await mouse.up();
    await expect(getColumn('open')).toContainText(TITLE);
  });

  await test.step('resting at the edge scrolls to the last column', async () => {
    const pointerY = await startCardDrag(app, TITLE);
    await mouse.move(app.page.viewportSize().width - 10, pointerY, { steps: 5 });
    await expect(getColumn('done')).toBeInViewport({ ratio: 1 });
    await mouse.up();

    await app.expectText('Moved to “Done”');
    expect(await fetchTask()).toMatchObject({ status: 'done' });
  });

  await test.step('a tap opens the task', async () => {
    await getColumn('done').getByText(TITLE).click();

    await app.expectText('Reopen task');
  });
});
