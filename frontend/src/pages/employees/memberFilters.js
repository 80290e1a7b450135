import Fuse from 'fuse.js';

/** The status filters of the list, in the order of their pills. */
export const STATUS_FILTERS = {
  current: (member) => member.status !== 'removed',
  changes: (member) => member.changes?.length > 0,
  working: (member) => Boolean(member.presence?.clocked_in_at),
  absent: (member) => member.presence?.status === 'absent',
  invited: (member) => member.status === 'invited',
  removed: (member) => member.status === 'removed',
};

const SEARCH_OPTIONS = {
  keys: ['name', 'invite.email'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  // Allows one wrong letter in five, so that "Mueller" finds "Müller".
  threshold: 0.2,
};

/** Returns the `members` that match every word of `searchText`, in any order. */
export function searchMembers(members, searchText) {
  let matches = members;
  for (const word of searchText.match(/[^\s,]+/g) ?? []) {
    matches = new Fuse(matches, SEARCH_OPTIONS).search(word).map((result) => result.item);
  }
  return matches;
}
