import Fuse from 'fuse.js';

const SEARCH_OPTIONS = {
  ignoreDiacritics: true,
  ignoreLocation: true,
  // Allows one wrong letter in five, so that "Mueller" finds "Müller".
  threshold: 0.2,
};

/** Returns the `items` whose `keys` match every word of `searchText`, in any order. */
export function searchItems(items, keys, searchText) {
  let matches = items;
  for (const word of searchText.match(/[^\s,]+/g) ?? []) {
    matches = new Fuse(matches, { ...SEARCH_OPTIONS, keys })
      .search(word)
      .map((result) => result.item);
  }
  return matches;
}
