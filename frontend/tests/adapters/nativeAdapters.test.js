import { browserAdapters } from '../../../dev/adapters/browserAdapters';
import { nativeAdapters } from '../../src/adapters/nativeAdapters';

it('has the same adapters as the browser preview', () => {
  expect(Object.keys(nativeAdapters).sort()).toEqual(Object.keys(browserAdapters).sort());
});

it.each(Object.keys(nativeAdapters))('has a browser stub for each member of %s', (name) => {
  expect(Object.keys(browserAdapters[name])).toEqual(
    expect.arrayContaining(Object.keys(nativeAdapters[name])),
  );
});
