import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { MIN_TARGET_SIZE } from '../../../theme';

/** An icon button at the end of a row. */
export function RowButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={() => onPress()}>
      <Icon name={icon} tone="neutral" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -10,
  },
});
