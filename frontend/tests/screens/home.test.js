import { getToday } from '../../src/utils/dates';
import {
  createAdmin,
  createMember,
  expectText,
  press,
  renderApp,
  setConnected,
  setRequestInterceptor,
} from '../support';

it('leads an admin to a leave request that waits', async () => {
  const admin = await createAdmin({ industry: 'hospitality' });
  const employee = await createMember(admin);
  await employee.api.post('/leave-requests', {
    type: 'vacation',
    from: getToday(),
    to: getToday(),
  });
  await renderApp(admin);

  await press('1 leave request');

  await expectText('Waiting for a decision');
});

it('lists a finished shift that waits for a connection', async () => {
  await renderApp(await createAdmin());
  await expectText('Not clocked in');
  setConnected(false);

  await press('Start');
  await press('Stop');

  await expectText('Not sent yet');
});

it('restarts without the cached response that caused a crash', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  setRequestInterceptor(async (config, sendRequest) => {
    const response = await sendRequest();
    return config.url === '/home' ? { ...response, data: '{}' } : response;
  });
  await renderApp(await createAdmin());
  await expectText('Something went wrong');
  setRequestInterceptor(null);
  logError.mockRestore();

  await press('Restart Rappo');

  await expectText('First steps');
});
