import { EmployeesScreen } from './EmployeesScreen';
import { InviteScreen } from './InviteScreen';
import * as translations from './locales';

export const employeesFeature = {
  translations,
  moduleScreens: { Employees: EmployeesScreen },
  stackScreens: { Invite: InviteScreen },
};
