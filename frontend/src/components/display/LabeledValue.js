import { View } from 'react-native';

import { Text } from './Text';

/** A value below its label. A long press selects the value for copying. */
export function LabeledValue({ label, value, tone }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant="input" tone={tone} selectable>
        {value}
      </Text>
    </View>
  );
}
