import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, GAP, RADII } from '../../theme';
import { Card } from '../display/Card';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'];

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('states.loading')} style={styles.card}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.subtitleLine]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: 24 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  tile: { width: 40, height: 40, borderRadius: RADII.input, backgroundColor: palette.hairline },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: 6, backgroundColor: palette.hairline },
  subtitleLine: { width: '35%', backgroundColor: palette.inset },
}));
