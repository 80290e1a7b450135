import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from './StatusPill';
import { IconTile, Text } from '../../../components';
import { GAP } from '../../../theme';
import { formatPeriod } from '../days';
import { KIND_STYLES } from '../kinds';

/** The kind, dates and status of `absence`, which is a report or a leave request. */
export function AbsenceHeading({ kind, absence }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <IconTile name={KIND_STYLES[kind].icon} tone={KIND_STYLES[kind].tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" tone="neutral">
            {t(`absenceKinds.${kind}`)}
          </Text>
          <Text variant="heading">{formatPeriod(absence)}</Text>
        </View>
        <StatusPill status={absence.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: GAP },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { flexShrink: 1 },
});
