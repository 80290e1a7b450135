import { openRouteInEntity } from '../../navigation/links';

/** The look of each kind of open item, and the filtered list that it opens. */
export const OPEN_ITEM_KINDS = {
  invoices_overdue: { tone: 'error', route: 'Creditors', filter: 'overdue' },
  approvals_to_decide: { tone: 'error', route: 'Approvals', filter: 'to_decide' },
  weeks_not_approved: {
    tone: 'warning',
    icon: 'clock-check-outline',
    route: 'Timesheets',
    filter: 'overdue',
  },
  revenue_days_missing: {
    tone: 'warning',
    icon: 'chart-line',
    route: 'RevenueDays',
    filter: 'missing',
  },
  receipts_missing: {
    tone: 'warning',
    icon: 'receipt-text-outline',
    route: 'CashBook',
    filter: 'missing_receipt',
  },
  receipts_unreviewed: {
    tone: 'primary',
    icon: 'text-box-search-outline',
    route: 'CashBook',
    filter: 'unreviewed',
  },
  invoices_to_check: {
    tone: 'primary',
    icon: 'file-document-outline',
    route: 'Creditors',
    filter: 'to_check',
  },
  profile_changes: {
    tone: 'primary',
    icon: 'account-edit-outline',
    route: 'Employees',
    filter: 'changes',
  },
  tasks_assigned: { tone: 'primary', route: 'Tasks', filter: 'mine' },
};

export function openItemList(entityId, kind, month) {
  const { route, filter } = OPEN_ITEM_KINDS[kind];
  openRouteInEntity(entityId, route, { filter, month });
}
