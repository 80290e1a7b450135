import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { moduleScreens } from '../features';
import { usePhotoRecovery } from '../pages/documents/photoRecovery';
import { usePalette } from '../theme';
import { BottomBar } from './BottomBar';
import { DrawerContent } from './DrawerContent';
import { useMenuEntries } from './menu';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

function ModuleNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {useMenuEntries().map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={moduleScreens[name]} />
      ))}
    </Tabs.Navigator>
  );
}

export function MainNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  // This navigator unmounts with its user or entity, and so does a recovered photo.
  usePhotoRecovery();
  const screenOptions = {
    headerShown: false,
    drawerType: 'front',
    drawerStyle: {
      backgroundColor: palette.page,
      borderTopRightRadius: 0,
      borderBottomRightRadius: 0,
    },
    overlayColor: palette.backdrop,
    overlayAccessibilityLabel: t('menu.close'),
  };
  return (
    <Drawer.Navigator
      screenOptions={screenOptions}
      drawerContent={(props) => <DrawerContent {...props} />}
    >
      <Drawer.Screen name="Modules" component={ModuleNavigator} />
    </Drawer.Navigator>
  );
}
