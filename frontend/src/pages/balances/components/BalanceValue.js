import { Text } from '../../../components';
import { formatSignedHours } from '../../../utils/hours';

export function BalanceValue({ minutes }) {
  return (
    <Text variant="heading" tone={minutes > 0 ? 'success' : undefined} isNumeric>
      {formatSignedHours(minutes)}
    </Text>
  );
}
