import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { FieldFrame } from './FieldFrame';
import { useField } from './useField';
import { GAP, MIN_TARGET_SIZE } from '../../theme';
import { Text } from '../display/Text';

export function SwitchField({ name, label, description }) {
  const { value, onChange, errorMessage } = useField({ name });
  return (
    <FieldFrame errorMessage={errorMessage}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="strong">{label}</Text>
          {description ? (
            <Text variant="caption" tone="neutral">
              {description}
            </Text>
          ) : null}
        </View>
        <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: MIN_TARGET_SIZE },
  texts: { flex: 1 },
});
