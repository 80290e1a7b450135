import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, RADII } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export function HeaderButton({ icon, label, badgeCount = 0, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon name={icon} tone="onBrand" />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tab" tone="onBrand" allowFontScaling={false}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.headerControl,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.badge,
  },
}));
