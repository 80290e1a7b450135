/** The look of each count, and the module and filter that list its records. */
export const COUNT_KINDS = {
  open_tasks: {
    icon: 'checkbox-marked-circle-outline',
    tone: 'primary',
    route: 'Tasks',
    filter: 'all',
  },
  pending_approvals: { icon: 'file-sign', tone: 'warning', route: 'Approvals', filter: 'pending' },
  unread_reports: { icon: 'medical-bag', tone: 'error', route: 'Reports', filter: 'reports' },
  leave_requests_to_decide: { icon: 'beach', tone: 'primary', route: 'Reports', filter: 'leave' },
  weeks_to_approve: {
    icon: 'clock-check-outline',
    tone: 'success',
    route: 'Timesheets',
    filter: 'submitted',
  },
  profile_changes: { icon: 'flag-outline', tone: 'warning', route: 'Employees', filter: 'changes' },
  invoices_to_check: {
    icon: 'file-document-outline',
    tone: 'success',
    route: 'Creditors',
    filter: 'to_check',
  },
};

/** The counts that each role sees as tiles. */
export const TILE_NAMES = {
  admin: ['open_tasks', 'pending_approvals', 'unread_reports', 'weeks_to_approve'],
  manager: ['open_tasks', 'pending_approvals', 'leave_requests_to_decide', 'weeks_to_approve'],
  trustee: ['open_tasks', 'pending_approvals', 'invoices_to_check'],
  employee: ['open_tasks', 'pending_approvals'],
};
