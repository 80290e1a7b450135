import { ContractFormScreen } from './ContractFormScreen';
import { EmployeeScreen } from './EmployeeScreen';
import { EmployeesScreen } from './EmployeesScreen';
import { InviteScreen } from './InviteScreen';
import * as translations from './locales';
import { MembershipFormScreen } from './MembershipFormScreen';

export const employeesFeature = {
  translations,
  moduleScreens: { Employees: EmployeesScreen },
  stackScreens: {
    ContractForm: ContractFormScreen,
    Employee: EmployeeScreen,
    Invite: InviteScreen,
    MembershipForm: MembershipFormScreen,
  },
  linkRoutes: { employee: 'Employee' },
};
