import { useTranslation } from 'react-i18next';

import { Pill, Row, RowGroup } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { formatPauses, formatTimeRange } from '../entryTexts';

export function PendingShiftRow({ shift, subtitle = formatPauses(shift.pauses) }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="timer-outline"
      title={formatTimeRange(shift)}
      subtitle={subtitle}
      trailing={<Pill tone="warning" label={t('entries.pending')} />}
    />
  );
}

/** Unsent `shifts` with their dates, for use outside of a day list. */
export function PendingShifts({ shifts }) {
  if (shifts.length === 0) return null;
  return (
    <RowGroup>
      {shifts.map((shift) => (
        <PendingShiftRow
          key={shift.id}
          shift={shift}
          subtitle={formatDay(getLocalDay(shift.start))}
        />
      ))}
    </RowGroup>
  );
}
