import { useTranslation } from 'react-i18next';

import { CreditRow } from './CreditRow';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Notice,
  OnlineButton,
  StatStrip,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { formatDayTitle } from '../../../utils/dateFormats';
import { getIsoWeek } from '../../../utils/dates';
import { EntryRow } from '../../time/components/EntryRow';
import { getCreditIcon } from '../../time/creditTexts';
import { openEntryForm } from '../../time/openEntryForm';
import { listStats } from '../monthFigures';

export function DaySheet({ month, day, onDismiss }) {
  const { t } = useTranslation();
  const isoWeek = getIsoWeek(day.date);
  const week = month.weeks.find((item) => item.week === isoWeek);
  const isEditable = useIsOnline() && week?.can_edit;

  function openForm(params) {
    onDismiss();
    openEntryForm(month, { ...params, weekStatus: week.status });
  }

  function openWeek() {
    onDismiss();
    openRoute('Week', { employee_id: month.employee.id, week: isoWeek });
  }

  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t('months.openWeek')} onPress={openWeek} />
      {week?.can_edit && (
        <OnlineButton
          icon="plus"
          label={t('entries.add')}
          onPress={() => openForm({ day: day.date })}
        />
      )}
    </ButtonRow>
  );
  return (
    <BottomSheet title={formatDayTitle(day.date, 'long')} footer={footer} onDismiss={onDismiss}>
      <StatStrip stats={listStats(day)} />
      {day.holiday_name && (
        <Notice tone="primary" icon={getCreditIcon('public_holiday')} message={day.holiday_name} />
      )}
      {day.entries.map((entry) => (
        <EntryRow
          key={entry.id}
          isFlush
          entry={entry}
          onPress={isEditable ? () => openForm({ entry }) : undefined}
        />
      ))}
      {day.credits.map((credit) => (
        <CreditRow key={credit.kind} isFlush credit={credit} />
      ))}
      {day.is_missing && <Notice message={t('months.missingDay')} />}
      {week?.status === 'approved' && (
        <Notice tone="success" icon="lock-outline" message={t('months.weekLocked')} />
      )}
    </BottomSheet>
  );
}
