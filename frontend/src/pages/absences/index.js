import { EmployeeAbsencesScreen } from './EmployeeAbsencesScreen';
import { LeaveAdjustmentScreen } from './LeaveAdjustmentScreen';
import { LeaveBalanceScreen } from './LeaveBalanceScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveScreen } from './LeaveScreen';
import * as translations from './locales';
import { ReportEditScreen } from './ReportEditScreen';
import { ReportFormScreen } from './ReportFormScreen';
import { reportQueueHandler } from './reportQueue';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const absencesFeature = {
  translations,
  moduleScreens: { Reports: ReportsScreen },
  stackScreens: {
    Report: ReportScreen,
    ReportForm: ReportFormScreen,
    ReportEdit: ReportEditScreen,
    Leave: LeaveScreen,
    LeaveForm: LeaveFormScreen,
    LeaveBalance: LeaveBalanceScreen,
    LeaveAdjustment: LeaveAdjustmentScreen,
    EmployeeAbsences: EmployeeAbsencesScreen,
  },
  linkRoutes: { report: 'Report', leave: 'Leave' },
  queueHandlers: { report: reportQueueHandler },
};
