import { ClientsScreen } from './ClientsScreen';
import * as translations from './locales';
import { MonthEndScreen } from './MonthEndScreen';

export const clientsFeature = {
  translations,
  moduleScreens: { Clients: ClientsScreen, MonthEnd: MonthEndScreen },
};
