import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';

export function LargeAmount({ label, text, tone }) {
  return (
    <View accessible aria-label={`${label}: CHF ${text}`} style={styles.row}>
      <Text variant="section" tone="neutral">
        CHF
      </Text>
      <Text
        variant="display"
        tone={tone}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 8 },
  amount: { flexShrink: 1 },
});
