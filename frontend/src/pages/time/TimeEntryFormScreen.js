import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FieldRow, FormScreen, Notice, TimeField } from '../../components';
import { PauseFields } from './components/PauseFields';
import { ReasonField } from './components/ReasonField';
import { buildFormValues, EMPTY_PAUSE, resolveEntryTimes } from './entryForm';
import { useCreateTimeEntry, useDeleteTimeEntry, useUpdateTimeEntry } from './hooks';
import { countWorkedSeconds } from './shifts';
import { discardGroup } from '../../offline/queue';
import { askConfirmation } from '../../stores/feedbackStore';
import { useClientId } from '../../utils/useClientId';

const ERROR_FIELDS = {
  start: 'day',
  pauses: 'pauses.0.minutes',
  outside_employment: 'day',
  week_locked: 'day',
  time_entry_overlap: 'start',
  time_entry_too_long: 'end',
};

function TimeFields() {
  const { t } = useTranslation();
  const { start, end } = useWatch();
  return (
    <Card>
      <DateField name="day" label={t('entries.date')} icon="calendar-outline" />
      <FieldRow>
        <TimeField name="start" label={t('entries.start')} isRequired />
        <TimeField
          name="end"
          label={t('entries.end')}
          initialValue="17:00"
          hint={start && end && end < start && t('entries.nextDay')}
          isRequired
        />
      </FieldRow>
    </Card>
  );
}

function WorkedTimeNotice() {
  const { t } = useTranslation();
  const values = useWatch();
  if (!values.start || !values.end) return null;
  const minutes = countWorkedSeconds(resolveEntryTimes(values)) / 60;
  return (
    <Notice tone="primary" icon="timer-outline" message={t('entries.workedTime', { minutes })} />
  );
}

/**
 * Edits `entry`, or creates one on `day` for `employee`. With `rejectedShift`, the form starts
 * from that shift's times, and saving removes it from the offline queue.
 */
export function TimeEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { entry, rejectedShift, employee, day, balanceStartDate, weekStatus } = route.params;
  const id = useClientId();
  const createTimeEntry = useCreateTimeEntry();
  const updateTimeEntry = useUpdateTimeEntry();
  const deleteTimeEntry = useDeleteTimeEntry();
  const initialTimes = rejectedShift ?? entry;
  const timeValues = initialTimes
    ? buildFormValues(initialTimes)
    : { day, start: null, end: null, pauses: [EMPTY_PAUSE] };
  const form = useForm({ defaultValues: { ...timeValues, reason: '', version: entry?.version } });

  function confirmBalanceStart(newDate) {
    return askConfirmation({
      title: t('entries.moveBalanceTitle'),
      message: t('entries.moveBalanceMessage', { oldDate: balanceStartDate, newDate }),
      confirmLabel: t('entries.moveBalance'),
    });
  }

  async function saveEntry({ reason, version, ...values }) {
    if (
      balanceStartDate &&
      values.day < balanceStartDate &&
      !(await confirmBalanceStart(values.day))
    )
      return false;
    const input = { ...resolveEntryTimes(values), reason };
    if (entry) await updateTimeEntry(entry.id, { ...input, version });
    else await createTimeEntry({ ...input, id, employee_id: employee?.id });
    if (rejectedShift) await discardGroup(rejectedShift.id);
    return true;
  }

  const deletion = {
    label: t('entries.delete'),
    title: t('entries.deleteTitle'),
    message: t('entries.deleteMessage'),
    successMessage: t('entries.deleted'),
    onDelete: () => deleteTimeEntry(entry.id),
  };

  return (
    <FormScreen
      form={form}
      title={initialTimes ? t('entries.edit') : t('entries.new')}
      subtitle={employee?.name}
      deletion={entry && !rejectedShift && deletion}
      submitLabel={t('entries.save')}
      successMessage={t('entries.saved')}
      errorFields={ERROR_FIELDS}
      onSubmit={saveEntry}
    >
      {weekStatus === 'submitted' && <Notice message={t('entries.reopensWeek')} />}
      <TimeFields />
      <PauseFields />
      <ReasonField />
      <WorkedTimeNotice />
    </FormScreen>
  );
}
