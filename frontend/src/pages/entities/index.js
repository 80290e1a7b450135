import { CreateEntityScreen } from './CreateEntityScreen';
import { EditEntityScreen } from './EditEntityScreen';
import * as translations from './locales';
import { LocationFormScreen } from './LocationFormScreen';
import { LocationsScreen } from './LocationsScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { DeleteAccountScreen } from '../auth/DeleteAccountScreen';

export const noMembershipScreens = {
  Welcome: WelcomeScreen,
  CreateEntity: CreateEntityScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const entitiesFeature = {
  translations,
  stackScreens: {
    CreateEntity: CreateEntityScreen,
    EditEntity: EditEntityScreen,
    LocationForm: LocationFormScreen,
    Locations: LocationsScreen,
  },
};
