import { screen } from '@testing-library/react-native';

import {
  createAdmin,
  createMember,
  createNetworkError,
  expectNoText,
  expectText,
  fill,
  openModule,
  pick,
  press,
  pressInDialog,
  renderApp,
  select,
  setRequestInterceptor,
} from '../support';
import { createDocument } from '../support/files';

let admin;

function createTask(values) {
  return admin.api.post('/tasks', { title: 'Order gas', ...values });
}

function openTask(task) {
  return renderApp(admin, { url: `rappo://links/task?id=${task.id}` });
}

async function openTasks() {
  await renderApp(admin);
  await openModule('Tasks');
}

beforeEach(async () => {
  admin = await createAdmin();
});

it('creates a task with an assignee and a due date', async () => {
  const employee = await createMember(admin);
  await openTasks();

  await press('New task');
  await fill('Title', 'Count the wine cellar');
  await select('Assignee', 'Marta Silva');
  await pick('Due date', '2040-03-31');
  await press('Create task');

  await expectText('Task created');
  expect((await employee.api.get('/tasks')).items).toMatchObject([
    { title: 'Count the wine cellar', due: '2040-03-31' },
  ]);
});

it('changes the status without dragging', async () => {
  const task = await createTask();
  await openTasks();

  await select('Change status: Order gas', 'Waiting');

  await expectText('Moved to “Waiting”');
  expect((await admin.api.get(`/tasks/${task.id}`)).status).toBe('waiting');
});

it('narrows the list to the search text', async () => {
  await createTask();
  await createTask({ title: 'Lohn März', status: 'done' });
  await openTasks();
  await expectText('Lohn März');

  await press('Search');
  await fill('Search tasks', 'marz');

  await expectNoText('Order gas');
  await expectText('Lohn März');
});

it('shows a comment from another phone without a refresh', async () => {
  const trustee = await createMember(admin, { role: 'trustee' });
  const task = await createTask();
  await openTask(task);
  await expectText(/^No comments yet/);

  await trustee.api.post(`/tasks/${task.id}/comments`, { body: 'Ordered for Friday' });

  await expectText('Ordered for Friday');
});

it('keeps the text of both editors after a version conflict', async () => {
  const task = await createTask();
  await openTask(task);
  await press('Edit task');
  await fill('Description', 'Two bottles');
  await admin.api.patch(`/tasks/${task.id}`, { version: task.version, title: 'Order propane' });

  await press('Save');
  await expectText(/^Someone else changed this/);
  await press('Save');

  await expectText('Saved');
  expect(await admin.api.get(`/tasks/${task.id}`)).toMatchObject({
    title: 'Order propane',
    description: 'Two bottles',
  });
});

it('posts a comment once when it is retried after a lost response', async () => {
  const task = await createTask();
  await openTask(task);
  await fill('Write a comment', 'Which supplier?');
  setRequestInterceptor(async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.method !== 'post') return response;
    setRequestInterceptor(null);
    throw createNetworkError(config);
  });

  await press('Send comment');
  await pressInDialog('Retry');

  await screen.findByDisplayValue('');
  expect((await admin.api.get(`/tasks/${task.id}/comments`)).items).toHaveLength(1);
});

it('asks before it discards an unsent comment', async () => {
  await openTask(await createTask());
  await fill('Write a comment', 'Which supplier?');
  await screen.findByDisplayValue('Which supplier?');

  await press('Back');

  await expectText('Discard your changes?');
});

it('shares a linked document with the assignee on request', async () => {
  const employee = await createMember(admin);
  const document = await createDocument(admin);
  const task = await createTask({ assignee_id: employee.user.id, document_ids: [document.id] });
  await openTask(task);

  await press('Share');
  await pressInDialog('Share');

  await expectText('Shared with Marta Silva');
  expect((await employee.api.get(`/tasks/${task.id}/documents`)).items).toHaveLength(1);
});

it('deletes a task after a confirmation', async () => {
  await openTask(await createTask());

  await press('Delete task');
  await pressInDialog('Delete');

  await expectText('Task deleted');
  expect((await admin.api.get('/tasks')).items).toEqual([]);
});
