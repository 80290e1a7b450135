import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon } from '../display/Icon';

/** An icon without text, for the `trailing` of a row. Screen readers announce `label`. */
export function IconButton({ icon, label, disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon name={icon} tone="neutral" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon with the chevrons of other rows.
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -10,
  },
});
