import { authFeature } from './pages/auth';
import { employeesFeature } from './pages/employees';
import { entitiesFeature } from './pages/entities';
import { homeFeature } from './pages/home';
import { settingsFeature } from './pages/settings';
import { timeFeature } from './pages/time';
import { timesheetsFeature } from './pages/timesheets';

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
  authFeature,
  employeesFeature,
  entitiesFeature,
  homeFeature,
  settingsFeature,
  timeFeature,
  timesheetsFeature,
];

function mergeFeatures(propertyName) {
  return Object.assign({}, ...features.map((feature) => feature[propertyName]));
}

export const moduleScreens = mergeFeatures('moduleScreens');
export const stackScreens = mergeFeatures('stackScreens');
export const linkRoutes = mergeFeatures('linkRoutes');
export const queueHandlers = mergeFeatures('queueHandlers');
