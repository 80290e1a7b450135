import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMembership } from '../api/memberships';
import { Avatar, Card, HeaderBackground, Icon, Pill, Text, Touchable } from '../components';
import { useLinkStore } from './links';
import { useMenuEntries } from './menu';
import { openRoute } from './navigationRef';
import { useSignOut } from '../pages/auth/hooks';
import { useHomeQuery } from '../pages/home/hooks';
import { useUser } from '../stores/sessionStore';
import { createStyles, GAP, MIN_TARGET_SIZE, RADII } from '../theme';
import { joinParts } from '../utils/text';

const UNTITLED_GROUPS = ['start', 'account'];

function DrawerItem({ label, icon, count, isSelected = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.item, isSelected && styles.selectedItem]}
      onPress={onPress}
    >
      <Icon name={icon} tone="primary" />
      <Text variant="strong" tone={isSelected ? 'primary' : undefined} style={styles.fill}>
        {label}
      </Text>
      {count > 0 && <Pill tone="primary" label={count} />}
    </Touchable>
  );
}

function DrawerHeader({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const membership = useMembership();
  return (
    <HeaderBackground>
      <Touchable
        role="menuitem"
        aria-label={t('profile.title')}
        style={styles.profile}
        onPress={onPress}
      >
        <Avatar name={user.name} size={48} isOnHeader />
        <View style={styles.fill}>
          <Text variant="section" tone="onBrand" numberOfLines={1}>
            {user.name}
          </Text>
          <Text variant="label" tone="onBrand" numberOfLines={2}>
            {joinParts(t(`roles.${membership.role}`), membership.entity.name)}
          </Text>
        </View>
        <Icon name="chevron-right" tone="onBrand" />
      </Touchable>
    </HeaderBackground>
  );
}

export function DrawerContent({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entries = useMenuEntries();
  const counts = useHomeQuery().data?.counts;
  const signOut = useSignOut();
  const activeName = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home';
  const groups = [...new Set(entries.map((entry) => entry.group))];

  // An open drawer would cover the module that a link opens.
  useEffect(() => useLinkStore.subscribe(() => navigation.closeDrawer()), [navigation]);

  function selectRoute(name) {
    navigation.closeDrawer();
    openRoute(name);
  }

  return (
    <>
      <DrawerHeader onPress={() => selectRoute('Profile')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GAP }]}>
        {groups.map((group) => (
          <Card key={group} style={styles.group}>
            {!UNTITLED_GROUPS.includes(group) && (
              <Text variant="pill" tone="neutral" role="heading" style={styles.groupTitle}>
                {t(`menu.groups.${group}`)}
              </Text>
            )}
            {entries
              .filter((entry) => entry.group === group)
              .map(({ name, icon, countNames = [] }) => (
                <DrawerItem
                  key={name}
                  label={t(`menu.${name}`)}
                  icon={icon}
                  count={
                    counts && countNames.reduce((total, countName) => total + counts[countName], 0)
                  }
                  isSelected={name === activeName}
                  onPress={() => selectRoute(name)}
                />
              ))}
            {group === 'account' && (
              <DrawerItem label={t('auth.signOut')} icon="logout" onPress={signOut} />
            )}
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  fill: { flex: 1 },
  profile: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  content: { gap: 8, padding: GAP },
  group: { gap: 0, padding: 6 },
  groupTitle: { paddingHorizontal: 10, paddingTop: 6 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.input,
  },
  selectedItem: { backgroundColor: palette.tones.primary.background },
}));
