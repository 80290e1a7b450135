import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A section title, with a plain `caption` or any `trailing` element on the right. */
export function SectionHeader({ title, caption, trailing }) {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="label" tone="neutral">
          {caption}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 6,
    marginBottom: -4,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
});
