import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { sendTestRequest, setConnected, setRequestInterceptor } from './network';
import { nativeAdapters } from '../../src/adapters/nativeAdapters';
import { registerAdapters } from '../../src/adapters/registry';
import { queryClient } from '../../src/api/queryClient';
import { App } from '../../src/App';
import { useFeedbackStore } from '../../src/stores/feedbackStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { endSession, startSession } from '../../src/stores/sessionStore';

// The cache persister's throttle timer must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
configure({ asyncUtilTimeout: 30_000 });

const TEST_ADAPTERS = {
  ...nativeAdapters,
  httpConfig: { baseURL: process.env.TEST_API_URL, adapter: sendTestRequest },
  secureStorage: AsyncStorage,
};

beforeEach(() => {
  // Responses and live events of the real server arrive outside of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  AppState.addEventListener.mockClear();
  setConnected(true);
  setRequestInterceptor(null);
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  registerAdapters(TEST_ADAPTERS);
  await endSession();
  await AsyncStorage.clear();
});

/**
 * Starts the whole app, with the stored session of `credentials` if given.
 * `url` is the link that launches it, and `adapters` override the phone's.
 */
export async function renderApp(credentials, { url = null, adapters } = {}) {
  const appAdapters = { ...TEST_ADAPTERS, ...adapters };
  registerAdapters(appAdapters);
  if (credentials) await startSession(credentials);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App adapters={appAdapters} />);
  await screen.findAllByRole('button');
}

/** Restarts the app. Only what it wrote to storage survives. */
export async function restartApp(options) {
  screen.unmount();
  queryClient.clear();
  await renderApp(null, options);
}

/** Delivers `url` to the running app. */
export function openUrl(url) {
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url });
}

/** Tells the app that it is in the foreground again. */
export function resumeApp() {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener('active');
  }
}
