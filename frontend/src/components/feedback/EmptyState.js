import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, GAP, RADII, useIsSmallScreen } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

function Illustration({ icon, tone }) {
  const isSmallScreen = useIsSmallScreen();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isSmallScreen && styles.smallCircle]}>
      <View style={[styles.sheet, styles.backSheet]} />
      <View style={styles.sheet}>
        {['60%', '100%', '80%'].map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
        <Icon name={icon} tone={tone} size={42} />
      </View>
    </View>
  );
}

/** A sentence, below an illustration of `icon` if given. `children` are the actions below it. */
export function EmptyState({ icon, tone = 'primary', title, message, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, !icon && styles.compactContainer]}>
      {icon && <Illustration icon={icon} tone={tone} />}
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text tone="neutral" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function NoMatchState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
    />
  );
}

const useStyles = createStyles((palette) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: 8,
    paddingTop: 48,
    paddingBottom: 16,
    paddingHorizontal: 12,
  },
  compactContainer: { paddingTop: 16 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 160,
    height: 160,
    marginBottom: 16,
    borderRadius: RADII.pill,
    backgroundColor: palette.illustration,
  },
  // Keeps the action below the illustration in view.
  smallCircle: { marginTop: -60, marginBottom: -16, transform: [{ scale: 0.7 }] },
  sheet: {
    width: 80,
    height: 104,
    gap: 6,
    padding: 12,
    borderRadius: 10,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  backSheet: {
    position: 'absolute',
    opacity: 0.55,
    transform: [{ translateX: -8 }, { rotate: '-10deg' }],
  },
  line: { height: 6, borderRadius: 3, backgroundColor: palette.illustration },
  actions: { gap: GAP, marginTop: 16 },
}));
