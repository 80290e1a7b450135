const fs = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../frontend/src');

/** Returns i18next's `t` over the app's resources, so that one test runs in any language. */
function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({ lng: language, resources: {}, interpolation: { escapeValue: false } });
  const fileNames = fs.readdirSync(SOURCE_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => path.basename(name) === `${language}.json`)) {
    i18n.addResourceBundle(
      language,
      'translation',
      require(path.join(SOURCE_DIRECTORY, fileName)),
      true,
    );
  }
  return i18n.t;
}

module.exports = { createTranslator };
