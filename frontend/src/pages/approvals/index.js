import { ApprovalFormScreen } from './ApprovalFormScreen';
import { ApprovalHistoryScreen } from './ApprovalHistoryScreen';
import { ApprovalScreen } from './ApprovalScreen';
import { ApprovalsScreen } from './ApprovalsScreen';
import * as translations from './locales';

export const approvalsFeature = {
  translations,
  moduleScreens: { Approvals: ApprovalsScreen },
  stackScreens: {
    Approval: ApprovalScreen,
    ApprovalForm: ApprovalFormScreen,
    ApprovalHistory: ApprovalHistoryScreen,
  },
  linkRoutes: { approval: 'Approval' },
};
