import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADII, SCREEN_PADDING, usePalette } from '../../theme';

const OVERLAP = 28;

/** The gradient behind a header. With `hasOverlap`, the next element is pulled up over its edge. */
export function HeaderBackground({ hasOverlap = false, children }) {
  return (
    <LinearGradient
      colors={usePalette().headerGradient}
      start={{ x: 0.3, y: 0.1 }}
      end={{ x: 1, y: 1 }}
      locations={[0.35, 1]}
      style={[
        styles.gradient,
        hasOverlap && styles.overlap,
        { paddingTop: useSafeAreaInsets().top },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { borderBottomLeftRadius: RADII.header, borderBottomRightRadius: RADII.header },
  overlap: { paddingBottom: OVERLAP, marginBottom: -OVERLAP },
  content: { ...CONTENT_COLUMN, padding: SCREEN_PADDING, paddingTop: 12 },
});
