import { searchItems } from '../../utils/search';

/** The status filters of the list, in the order of their pills. */
export const STATUS_FILTERS = {
  current: (member) => member.status !== 'removed',
  changes: (member) => member.changes?.length > 0,
  working: (member) => Boolean(member.presence?.clocked_in_at),
  absent: (member) => member.presence?.status === 'absent',
  invited: (member) => member.status === 'invited',
  removed: (member) => member.status === 'removed',
};

export function searchMembers(members, searchText) {
  return searchItems(members, ['name', 'invite.email'], searchText);
}
