import { HomeScreen } from './HomeScreen';
import * as translations from './locales';

export const homeFeature = { translations, moduleScreens: { Home: HomeScreen } };
