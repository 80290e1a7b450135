import { useMembership, useMembershipsQuery } from '../api/memberships';

/**
 * Every module, in drawer order. `permission` is required to see it, and its badge sums the
 * `countNames` of Home. Labels are at `menu.<name>` and `tabs.<name>`.
 */
const MENU_ENTRIES = [
  { name: 'Home', group: 'start', icon: 'home-variant-outline' },
  { name: 'Clients', group: 'start', icon: 'domain', requiresClients: true },
  { name: 'TimeClock', group: 'people', icon: 'clock-outline', permission: 'track_time' },
  {
    name: 'Timesheets',
    group: 'people',
    icon: 'clock-check-outline',
    permission: 'read_employees',
    countNames: ['weeks_to_approve'],
  },
  {
    name: 'Reports',
    group: 'people',
    icon: 'calendar-heart',
    countNames: ['unread_reports', 'leave_requests_to_decide'],
  },
  {
    name: 'Employees',
    group: 'people',
    icon: 'account-group-outline',
    countNames: ['profile_changes'],
    permission: 'read_employees',
  },
  { name: 'CashBook', group: 'finance', icon: 'wallet-outline', permission: 'use_cash_book' },
  {
    name: 'Creditors',
    group: 'finance',
    icon: 'file-document-outline',
    permission: 'manage_accounting',
    countNames: ['invoices_to_check'],
  },
  { name: 'Revenue', group: 'finance', icon: 'chart-line', permission: 'read_revenue' },
  {
    name: 'MonthEnd',
    group: 'finance',
    icon: 'calendar-check-outline',
    permission: 'manage_accounting',
  },
  {
    name: 'Tasks',
    group: 'collaboration',
    icon: 'checkbox-marked-circle-outline',
    countNames: ['open_tasks'],
  },
  {
    name: 'Approvals',
    group: 'collaboration',
    icon: 'file-sign',
    countNames: ['pending_approvals'],
  },
  { name: 'Documents', group: 'collaboration', icon: 'folder-outline' },
  { name: 'AuditLog', group: 'account', icon: 'history', permission: 'read_audit_log' },
  { name: 'Settings', group: 'account', icon: 'cog-outline' },
];

const BOTTOM_BAR_NAMES = {
  employee: ['Home', 'TimeClock', 'Reports', 'Tasks'],
  manager: ['Home', 'TimeClock', 'Timesheets', 'Revenue'],
  admin: ['Home', 'Timesheets', 'CashBook', 'Revenue'],
  trustee: ['Home', 'Clients', 'Creditors', 'Tasks'],
};

/** A trustee has clients, and so does the admin of several entities. */
function useHasClients() {
  const roles = useMembershipsQuery().data.map((membership) => membership.role);
  return roles.includes('trustee') || roles.filter((role) => role === 'admin').length > 1;
}

export function useMenuEntries() {
  const { permissions } = useMembership();
  const hasClients = useHasClients();
  return MENU_ENTRIES.filter(
    ({ permission, requiresClients }) =>
      (!permission || permissions.includes(permission)) && (!requiresClients || hasClients),
  );
}

export function useBottomBarEntries() {
  const { role } = useMembership();
  return BOTTOM_BAR_NAMES[role].map((name) => MENU_ENTRIES.find((entry) => entry.name === name));
}

export function isModuleRoute(name) {
  return MENU_ENTRIES.some((entry) => entry.name === name);
}
