import { EmployeeImportRow, RevenueImportRow } from './components/ImportRows';

export const IMPORT_KINDS = {
  employees: {
    icon: 'account-group-outline',
    moduleRoute: 'Employees',
    resources: ['employees', 'time', 'absences'],
    RowComponent: EmployeeImportRow,
  },
  revenue: {
    icon: 'chart-line',
    moduleRoute: 'Revenue',
    resources: ['revenue'],
    RowComponent: RevenueImportRow,
  },
};
