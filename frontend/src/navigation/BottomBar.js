import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components';
import { CONTENT_COLUMN, createStyles, RADII } from '../theme';
import { useBottomBarEntries } from './menu';

function Tab({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} tone={tone} size={24} />
      </View>
      <Text
        variant="tab"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useBottomBarEntries();
  const activeName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {entries.map(({ name, icon }) => (
          <Tab
            key={name}
            label={t(`tabs.${name}`)}
            icon={icon}
            isSelected={name === activeName}
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <Tab
          label={t('tabs.Menu')}
          icon="menu"
          isSelected={!entries.some((entry) => entry.name === activeName)}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.card },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  selectedIndicator: { backgroundColor: palette.tones.primary.background },
}));
