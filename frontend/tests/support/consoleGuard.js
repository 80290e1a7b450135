import { format } from 'node:util';

// React Native logs this when react-native-drawer-layout is imported.
const DRAWER_DEPRECATION = 'InteractionManager has been deprecated';

const messages = [];

console.error = (...args) => messages.push(format(...args));
console.warn = console.error;

afterEach(() => {
  expect(messages.splice(0).filter((message) => !message.startsWith(DRAWER_DEPRECATION))).toEqual(
    [],
  );
});
