import { format } from 'node:util';

const messages = [];

console.error = (...args) => messages.push(format(...args));
console.warn = console.error;

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
