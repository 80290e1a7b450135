import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { PendingShiftRow } from './PendingShifts';
import { Row, RowGroup, SectionHeader, TextLink } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { formatDayTitle } from '../../../utils/dateFormats';
import { getLocalDay, getToday } from '../../../utils/dates';
import { formatHours } from '../../../utils/hours';
import { openEntryForm } from '../openEntryForm';

function DaySection({ week, day, trailing }) {
  const { t } = useTranslation();
  const isEditable = useIsOnline() && week.can_edit;
  return (
    <>
      <SectionHeader
        title={day.date === getToday() ? t('common.today') : formatDayTitle(day.date, 'long')}
        caption={!trailing && formatHours(day.worked_minutes)}
        trailing={trailing}
      />
      <RowGroup>
        {day.entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={
              isEditable ? () => openEntryForm(week, { entry, weekStatus: week.status }) : undefined
            }
          />
        ))}
        {day.pendingShifts.map((shift) => (
          <PendingShiftRow key={shift.id} shift={shift} />
        ))}
      </RowGroup>
    </>
  );
}

/** The entries of `week` by day, latest first. `pendingShifts` replace the entries of the same id. */
export function DayList({ week, pendingShifts = [] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entries = week.entries.filter((entry) => !pendingShifts.some(({ id }) => id === entry.id));
  const days = week.days
    .map((day) => {
      const isOnDay = ({ start }) => getLocalDay(start) === day.date;
      return {
        ...day,
        entries: entries.filter(isOnDay),
        pendingShifts: pendingShifts.filter(isOnDay),
      };
    })
    .filter((day) => day.entries.length + day.pendingShifts.length > 0)
    .reverse();
  const defaultDay = week.days.find((day) => day.date === getToday()) ?? week.days[0];
  const addLink = week.can_edit && (
    <TextLink
      icon="plus"
      label={t('entries.add')}
      disabled={!isOnline}
      onPress={() => openEntryForm(week, { day: defaultDay.date, weekStatus: week.status })}
    />
  );

  if (days.length === 0) {
    return (
      <>
        <SectionHeader title={t('entries.title')} trailing={addLink} />
        <RowGroup>
          <Row
            icon="clock-outline"
            title={t('entries.emptyTitle')}
            subtitle={t('entries.emptyMessage')}
          />
        </RowGroup>
      </>
    );
  }
  return days.map((day, index) => (
    <DaySection key={day.date} week={week} day={day} trailing={index === 0 && addLink} />
  ));
}
