import * as translations from './locales';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature = { translations, moduleScreens: { Settings: SettingsScreen } };
