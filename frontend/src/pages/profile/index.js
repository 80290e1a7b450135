import * as translations from './locales';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileFeature = {
  translations,
  stackScreens: { Profile: ProfileScreen, ProfileForm: ProfileFormScreen },
};
