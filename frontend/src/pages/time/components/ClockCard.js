import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, Card, Icon, Pill, Touchable } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { createStyles, RADII, useIsSmallScreen } from '../../../theme';
import { findOpenPause } from '../shifts';
import { useClock } from '../useClock';
import { useShiftReminder } from '../useShiftReminder';
import { OverlongShiftPrompt } from './OverlongShiftPrompt';
import { Timer } from './Timer';

function listClockButtons(clock) {
  if (!clock.shift)
    return [{ action: 'start', icon: 'play', variant: 'primary', onPress: clock.startShift }];
  return [
    findOpenPause(clock.shift)
      ? { action: 'resume', icon: 'play', variant: 'warning', onPress: clock.resumeShift }
      : { action: 'pause', icon: 'pause', variant: 'warning', onPress: clock.pauseShift },
    { action: 'stop', icon: 'stop', variant: 'primary', onPress: clock.stopShift },
  ];
}

function ClockStatus({ shift }) {
  const { t } = useTranslation();
  if (!shift) return <Pill label={t('clock.idle')} />;
  const pause = findOpenPause(shift);
  if (pause)
    return (
      <Pill tone="warning" icon="pause" label={t('clock.pausedSince', { time: pause.start })} />
    );
  return (
    <Pill tone="success" icon="record" label={t('clock.workingSince', { time: shift.start })} />
  );
}

export function ClockCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const clock = useClock();
  return (
    <Card>
      <View style={styles.centeredDisplay}>
        <ClockStatus shift={clock.shift} />
        <Timer variant="timer" shift={clock.shift} />
      </View>
      <ButtonRow>
        {listClockButtons(clock).map(({ action, ...buttonProps }) => (
          <Button key={action} label={t(`clock.actions.${action}`)} {...buttonProps} />
        ))}
      </ButtonRow>
      <OverlongShiftPrompt clock={clock} />
    </Card>
  );
}

/** The clock on Home. That screen stays mounted, so this card also maintains the reminder. */
export function CompactClockCard() {
  const { t } = useTranslation();
  const timerVariant = useIsSmallScreen() ? 'title' : 'display';
  const styles = useStyles();
  const clock = useClock();
  useShiftReminder(clock.shift);
  return (
    <Card>
      <View style={styles.compactRow}>
        <Touchable style={styles.compactDisplay} onPress={() => openRoute('TimeClock')}>
          <ClockStatus shift={clock.shift} />
          <Timer variant={timerVariant} shift={clock.shift} />
        </Touchable>
        {listClockButtons(clock).map(({ action, icon, variant, onPress }) => (
          <Touchable
            key={action}
            aria-label={t(`clock.actions.${action}`)}
            style={[styles.squareButton, styles[variant]]}
            onPress={onPress}
          >
            <Icon name={icon} size={26} tone={variant === 'primary' ? 'onBrand' : 'warning'} />
          </Touchable>
        ))}
      </View>
      <OverlongShiftPrompt clock={clock} />
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  centeredDisplay: { alignItems: 'center', gap: 6 },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  compactDisplay: { flex: 1, alignItems: 'flex-start', gap: 2 },
  squareButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: palette.brand },
  warning: { backgroundColor: palette.tones.warning.background },
}));
