import { View } from 'react-native';

import { createStyles } from '../../theme';

/** A decorative bar. The text beside it must state the value. */
export function ProgressBar({ fraction }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.max(0, fraction) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { height: 7, overflow: 'hidden', borderRadius: 4, backgroundColor: palette.illustration },
  bar: { height: '100%', borderRadius: 4, backgroundColor: palette.tones.primary.foreground },
}));
