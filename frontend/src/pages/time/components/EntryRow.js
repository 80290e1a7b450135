import { useTranslation } from 'react-i18next';

import { Pill, PillRow, Row, RowValue } from '../../../components';
import { formatHours } from '../../../utils/hours';
import { formatPauses, formatTimeRange } from '../entryTexts';

export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const isManual = entry.source === 'manual';
  return (
    <Row
      icon={isManual ? 'pencil-outline' : 'timer-outline'}
      title={formatTimeRange(entry)}
      subtitle={formatPauses(entry.pauses)}
      trailing={
        entry.end ? (
          <RowValue value={formatHours(entry.worked_minutes)} />
        ) : (
          <Pill tone="success" label={t('entries.running')} />
        )
      }
      {...rowProps}
    >
      {(isManual || entry.is_late) && (
        <PillRow>
          {isManual && <Pill label={t('entries.manual', { reason: entry.reason })} />}
          {entry.is_late && <Pill label={t('entries.late')} />}
        </PillRow>
      )}
    </Row>
  );
}
