import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

function listFiles(directory, suffix) {
  const fileNames = fs.readdirSync(directory, { recursive: true });
  return fileNames
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.join(directory, name));
}

function flattenEntries(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function loadEntries(language) {
  return listFiles(SOURCE_DIRECTORY, `${language}.json`).flatMap((filePath) =>
    flattenEntries(require(filePath)),
  );
}

function getPlaceholdersByKey(language) {
  const entries = loadEntries(language).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]);
  return Object.fromEntries(entries);
}

function findMatches(directory, suffix, pattern) {
  const sources = listFiles(directory, suffix).map((filePath) => fs.readFileSync(filePath, 'utf8'));
  return [
    ...new Set(sources.flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]))),
  ];
}

function findMissingKeys(keys) {
  const definedKeys = new Set(loadEntries('en').map(([key]) => key.replace(/_(one|other)$/, '')));
  expect(keys.length).toBeGreaterThan(0);
  return keys.filter((key) => !definedKeys.has(key));
}

function findServerCodes(pattern) {
  return findMatches(path.resolve(__dirname, '../../../backend/rappo'), '.py', pattern);
}

it.each(['de', 'fr', 'it'])('has the English keys and placeholders in %s', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it('defines each key in one file only', () => {
  const keys = loadEntries('en').map(([key]) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

it('uses Swiss spelling in German', () => {
  expect(loadEntries('de').filter(([, text]) => text.includes('ß'))).toEqual([]);
});

it('defines every literal key in the source', () => {
  expect(findMissingKeys(findMatches(SOURCE_DIRECTORY, '.js', /\bt\(\s*'(\w+\.[\w.]+)'/g))).toEqual(
    [],
  );
});

it('translates every reason code of the server', () => {
  const codes = findServerCodes(
    /(?:(?<!Field)Error\(|__init__\(|"reason_code":)\s*"([a-z]+_[a-z_]+)"/g,
  );
  const keys = codes.filter((code) => code !== 'validation_failed').map((code) => `errors.${code}`);

  expect(findMissingKeys(keys)).toEqual([]);
});

it('translates every field error code of the server', () => {
  const codes = findServerCodes(
    /(?:FieldError\(\s*[^,()]+,|build_validation_error\()\s*"([a-z_]+)"/g,
  );

  expect(findMissingKeys(codes.map((code) => `fieldErrors.${code}`))).toEqual([]);
});
