import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII, usePalette } from '../../theme';
import { getInitials } from '../../utils/text';

export function Avatar({ name, size = 40, isOnHeader = false }) {
  const palette = usePalette();
  const { background, foreground } = isOnHeader
    ? { background: palette.onBrand, foreground: palette.brand }
    : palette.tones.primary;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.37 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
