import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { ListScreen, Row } from '../../src/components';
import { useClock } from '../../src/pages/time/useClock';
import {
  createAdmin,
  expectLabel,
  expectText,
  press,
  renderApp,
  restartApp,
  setConnected,
  setRequestInterceptor,
  waitForScreen,
} from '../support';

// Each render of a clock card calls this hook.
jest.mock('../../src/pages/time/useClock', () => ({
  useClock: jest.fn(() => jest.requireActual('../../src/pages/time/useClock').useClock()),
}));

let releaseRequests;

function holdRequests() {
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  setRequestInterceptor((_config, sendRequest) => release.then(sendRequest));
}

afterEach(() => releaseRequests?.());

it('shows Home from the cache before any request answers', async () => {
  const admin = await createAdmin();
  await admin.api.post('/tasks', { title: 'Count the wine' });
  await renderApp(admin);
  await waitForScreen(async () =>
    expect(await AsyncStorage.getItem('rappo.cache')).toContain('"open_tasks":1'),
  );
  holdRequests();

  await restartApp();

  await expectLabel('Open task: 1');
});

it('starts the clock without waiting for the network', async () => {
  await renderApp(await createAdmin());
  await expectText('Not clocked in');
  holdRequests();

  await press('Start');

  await expectText(/^Working since/);
});

it('does not re-render the clock card on a tick of the timer', async () => {
  await renderApp(await createAdmin());
  await expectLabel('Open tasks: 0');
  setConnected(false);
  await press('Start');
  await expectText(/^0:00:(?!0[01])/);
  const [elapsedTime] = screen.getByRole('timer').children[0].children;
  useClock.mockClear();

  await waitForScreen(() => expect(screen.getByRole('timer')).not.toHaveTextContent(elapsedTime));

  expect(useClock).not.toHaveBeenCalled();
});

it('mounts only the visible rows of a list of 5,000', async () => {
  const items = Array.from({ length: 5000 }, (_, id) => ({ id }));
  const renderItem = ({ id }) => <Row title={`Row ${id}`} />;

  render(
    <ListScreen
      query={{ data: items }}
      buildSections={() => [{ key: 'rows', items, renderItem }]}
    />,
  );

  expect((await screen.findAllByText(/^Row /)).length).toBeLessThan(40);
});
