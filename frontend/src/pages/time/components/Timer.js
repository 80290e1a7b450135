import { Text } from '../../../components';
import { useNow } from '../../../utils/useNow';
import { countWorkedSeconds } from '../shifts';

function formatDuration(totalSeconds) {
  const padDigits = (number) => String(number).padStart(2, '0');
  const totalMinutes = Math.floor(totalSeconds / 60);
  return `${Math.floor(totalMinutes / 60)}:${padDigits(totalMinutes % 60)}:${padDigits(totalSeconds % 60)}`;
}

function ElapsedTime({ shift }) {
  return formatDuration(countWorkedSeconds(shift, useNow(1000)));
}

/** The worked time of `shift`. Each tick re-renders only its digits. */
export function Timer({ shift, variant }) {
  return (
    <Text
      role="timer"
      variant={variant}
      tone={shift ? undefined : 'neutral'}
      isNumeric
      maxFontSizeMultiplier={1.1}
    >
      {shift ? <ElapsedTime shift={shift} /> : formatDuration(0)}
    </Text>
  );
}
