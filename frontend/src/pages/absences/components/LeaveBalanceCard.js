import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconTile, Text } from '../../../components';
import { createStyles, GAP, RADII, usePalette } from '../../../theme';
import { formatDayCount, formatDayFigure } from '../days';
import { KIND_STYLES } from '../kinds';

/** The days left of one account, above a bar of its taken and planned days, and `children`. */
export function LeaveBalanceCard({ account, balance, onPress, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = KIND_STYLES[account];
  const backgroundColor = usePalette().tones[tone].foreground;
  const remainingDays = Number(balance.remaining_days);
  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.texts}>
          <Text
            variant="label"
            tone="neutral"
          >{`${t(`absenceKinds.${account}`)} ${balance.year}`}</Text>
          <View style={styles.figures}>
            <Text variant="kpi" tone={remainingDays < 0 ? 'error' : undefined} isNumeric>
              {formatDayCount(balance.remaining_days)}
            </Text>
            <Text variant="label" tone="neutral">
              {t('leave.leftOfTotal', { total: formatDayFigure(balance.total_days) })}
            </Text>
          </View>
        </View>
        {onPress && <Icon name="chevron-right" tone="neutral" />}
      </View>
      <View aria-hidden style={styles.bar}>
        <View style={{ flexGrow: Number(balance.taken_days), backgroundColor }} />
        <View
          style={[styles.planned, { flexGrow: Number(balance.planned_days), backgroundColor }]}
        />
        <View style={{ flexGrow: Math.max(remainingDays, 0) }} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: palette.hairline,
  },
  planned: { opacity: 0.45 },
}));
