/** The platform implementations that the entry point passed to `App`. See nativeAdapters.js. */
export const adapters = {};

export function registerAdapters(implementations) {
  Object.assign(adapters, implementations);
}
