export const EXPORT_KINDS = {
  accounting: { path: '/exports/accounting', icon: 'book-open-outline' },
  payroll: { path: '/exports/payroll', icon: 'account-cash-outline' },
  payments: { path: '/exports/payments', icon: 'bank-outline' },
  entity_data: { path: '/exports/entity-data', icon: 'archive-arrow-down-outline' },
  personal_data: { path: '/exports/personal-data', icon: 'account-arrow-down-outline' },
};
