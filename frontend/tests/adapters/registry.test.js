import { adapters, registerAdapters } from '../../src/adapters/registry';

it('exposes the implementation that was registered last', () => {
  const printer = {};
  registerAdapters({ printer: {} });

  registerAdapters({ printer });

  expect(adapters.printer).toBe(printer);
});
