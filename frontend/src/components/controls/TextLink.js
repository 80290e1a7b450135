import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export function TextLink({ label, icon, tone = 'primary', isLoading, disabled, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      {isLoading ? (
        <ActivityIndicator size={16} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the height of the line.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -6,
  },
  label: { flexShrink: 1 },
});
