import { useMembership } from '../api/memberships';

/**
 * Every module, in drawer order. `permission` is required to see it, and `count` names its badge
 * among the counts of Home. Labels are at `menu.<name>` and `tabs.<name>`.
 */
const MENU_ENTRIES = [
  { name: 'Home', group: 'start', icon: 'home-variant-outline' },
  { name: 'TimeClock', group: 'people', icon: 'clock-outline', permission: 'track_time' },
  {
    name: 'Timesheets',
    group: 'people',
    icon: 'clock-check-outline',
    permission: 'read_employees',
    count: 'weeks_to_approve',
  },
  {
    name: 'Employees',
    group: 'people',
    icon: 'account-group-outline',
    permission: 'read_employees',
  },
  { name: 'Settings', group: 'account', icon: 'cog-outline' },
];

const BOTTOM_BAR_NAMES = {
  employee: ['Home', 'TimeClock'],
  manager: ['Home', 'TimeClock', 'Timesheets'],
  admin: ['Home', 'Timesheets'],
  trustee: ['Home', 'Timesheets'],
};

export function useMenuEntries() {
  const { permissions } = useMembership();
  return MENU_ENTRIES.filter(
    (entry) => !entry.permission || permissions.includes(entry.permission),
  );
}

export function useBottomBarEntries() {
  const { role } = useMembership();
  return BOTTOM_BAR_NAMES[role].map((name) => MENU_ENTRIES.find((entry) => entry.name === name));
}

export function isModuleRoute(name) {
  return MENU_ENTRIES.some((entry) => entry.name === name);
}
