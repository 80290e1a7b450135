import { absencesFeature } from './pages/absences';
import { accountingFeature } from './pages/accounting';
import { approvalsFeature } from './pages/approvals';
import { auditFeature } from './pages/audit';
import { authFeature } from './pages/auth';
import { balancesFeature } from './pages/balances';
import { cashFeature } from './pages/cash';
import { clientsFeature } from './pages/clients';
import { commentsFeature } from './pages/comments';
import { creditorsFeature } from './pages/creditors';
import { documentsFeature } from './pages/documents';
import { employeesFeature } from './pages/employees';
import { entitiesFeature } from './pages/entities';
import { exportsFeature } from './pages/exports';
import { extractionFeature } from './pages/extraction';
import { homeFeature } from './pages/home';
import { importsFeature } from './pages/imports';
import { notificationsFeature } from './pages/notifications';
import { profileFeature } from './pages/profile';
import { revenueFeature } from './pages/revenue';
import { settingsFeature } from './pages/settings';
import { tasksFeature } from './pages/tasks';
import { timeFeature } from './pages/time';
import { timesheetsFeature } from './pages/timesheets';
import { workingTimeFeature } from './pages/workingTime';

/**
 * @typedef {object} Feature
 * @property {object} translations Resources by language.
 * @property {object} [moduleScreens] Screens of the entries in navigation/menu.js, by route name.
 * @property {object} [stackScreens] Detail and form screens of the root stack, by route name.
 * @property {object} [linkRoutes] Route names by the purpose in `/links/<purpose>`.
 * @property {object} [queueHandlers] Handlers of the offline queue, by item kind.
 */

/** @type {Feature[]} */
export const features = [
  absencesFeature,
  accountingFeature,
  approvalsFeature,
  auditFeature,
  authFeature,
  balancesFeature,
  cashFeature,
  clientsFeature,
  commentsFeature,
  creditorsFeature,
  documentsFeature,
  employeesFeature,
  entitiesFeature,
  exportsFeature,
  extractionFeature,
  homeFeature,
  importsFeature,
  notificationsFeature,
  profileFeature,
  revenueFeature,
  settingsFeature,
  tasksFeature,
  timeFeature,
  timesheetsFeature,
  workingTimeFeature,
];

function mergeFeatures(propertyName) {
  return Object.assign({}, ...features.map((feature) => feature[propertyName]));
}

export const moduleScreens = mergeFeatures('moduleScreens');
export const stackScreens = mergeFeatures('stackScreens');
export const linkRoutes = mergeFeatures('linkRoutes');
export const queueHandlers = mergeFeatures('queueHandlers');
