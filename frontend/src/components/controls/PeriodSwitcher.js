import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Steps through weeks or months. `onStep` receives -1 or 1. */
export function PeriodSwitcher({ title, previousLabel, nextLabel, hasNext = true, onStep }) {
  return (
    <View style={styles.row}>
      <Touchable aria-label={previousLabel} style={styles.button} onPress={() => onStep(-1)}>
        <Icon name="chevron-left" tone="primary" size={26} />
      </Touchable>
      <Text variant="strong" align="center" style={styles.title}>
        {title}
      </Text>
      <Touchable
        aria-label={nextLabel}
        disabled={!hasNext}
        style={styles.button}
        onPress={() => onStep(1)}
      >
        <Icon name="chevron-right" tone={hasNext ? 'primary' : 'neutral'} size={26} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', margin: -10 },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
