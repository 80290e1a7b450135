/** The rows of the entity's sections. Each opens the stack screen `route`. */

export const COMPANY_SETTINGS = [
  {
    route: 'EditEntity',
    titleKey: 'entities.details',
    icon: 'domain',
    permission: 'manage_entity',
  },
  {
    route: 'Locations',
    titleKey: 'locations.title',
    icon: 'map-marker-outline',
    permission: 'manage_entity',
  },
  {
    route: 'WorkingTimeModels',
    titleKey: 'settings.workingTimeModels',
    icon: 'calendar-clock-outline',
    permission: 'manage_entity',
  },
  {
    route: 'Holidays',
    titleKey: 'settings.holidays',
    icon: 'calendar-star-outline',
    permission: 'manage_entity',
  },
];

export const FINANCE_SETTINGS = [
  {
    route: 'CashBooks',
    titleKey: 'settings.cashBooks',
    icon: 'cash-register',
    permission: 'manage_accounting',
  },
  {
    route: 'Categories',
    titleKey: 'settings.categories',
    icon: 'tag-outline',
    permission: 'manage_accounting',
  },
  {
    route: 'RevenueTypes',
    titleKey: 'settings.revenueTypes',
    icon: 'chart-line',
    permission: 'manage_accounting',
  },
  {
    route: 'PaymentTypes',
    titleKey: 'settings.paymentTypes',
    icon: 'credit-card-outline',
    permission: 'manage_accounting',
  },
];

export const DATA_SETTINGS = [
  {
    route: 'Imports',
    titleKey: 'settings.imports',
    icon: 'table-arrow-left',
    permission: 'manage_entity',
  },
  {
    route: 'Exports',
    titleKey: 'settings.exports',
    icon: 'export-variant',
    permission: 'manage_accounting',
  },
];
