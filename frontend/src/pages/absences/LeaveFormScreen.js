import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import {
  Card,
  DateField,
  FieldRow,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import { LeaveEffect } from './components/LeaveEffect';
import { getCurrentYear, validateLastDay } from './days';
import { useCreateLeaveRequest, useLeavePreviewQuery, useLeaveYearQuery } from './hooks';
import { KIND_STYLES, LEAVE_TYPES } from './kinds';
import { getToday, getWeekStart, shiftDay } from '../../utils/dates';
import { useClientId } from '../../utils/useClientId';

function buildLeave(employeeId, { type, from, to, is_first_day_half, is_last_day_half }) {
  // A single day has one switch, which sets `is_first_day_half`.
  return {
    employee_id: employeeId,
    type,
    from,
    to,
    is_first_day_half,
    is_last_day_half: is_last_day_half && from !== to,
  };
}

function LeaveTypeField({ employeeId }) {
  const { t } = useTranslation();
  const hasHolidayLeave = Boolean(
    useLeaveYearQuery(employeeId, getCurrentYear()).data?.holiday_leave,
  );
  const options = LEAVE_TYPES.filter((type) => type !== 'holiday_leave' || hasHolidayLeave).map(
    (type) => ({
      value: type,
      label: t(`absenceKinds.${type}`),
      description: t(`leave.typeHints.${type}`),
      ...KIND_STYLES[type],
    }),
  );
  return <SelectField name="type" label={t('absences.type')} options={options} />;
}

/** Requests leave for the user, or for `route.params.employee`. */
export function LeaveFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const employee = route.params?.employee ?? { id: membership.employee_id };
  const id = useClientId();
  const createLeaveRequest = useCreateLeaveRequest();
  const nextMonday = shiftDay(getWeekStart(getToday()), 7);
  const form = useForm({
    defaultValues: {
      type: 'vacation',
      from: nextMonday,
      to: nextMonday,
      is_first_day_half: false,
      is_last_day_half: false,
      note: '',
    },
    mode: 'onChange',
  });
  const leave = buildLeave(employee.id, useWatch({ control: form.control }));
  const previewQuery = useLeavePreviewQuery(leave);
  const isSingleDay = leave.from === leave.to;

  useEffect(() => {
    const lastDay = form.getValues('to');
    form.setValue('to', lastDay < leave.from ? leave.from : lastDay, { shouldValidate: true });
  }, [form, leave.from]);

  return (
    <FormScreen
      form={form}
      title={t('leave.new')}
      subtitle={employee.name ?? membership.entity.name}
      submitLabel={t('leave.send')}
      successMessage={t('leave.sent')}
      onSubmit={({ note }) => createLeaveRequest({ id, note, ...leave })}
      onSaved={() => navigation.replace('Leave', { id })}
    >
      <Card>
        <LeaveTypeField employeeId={employee.id} />
        <FieldRow>
          <DateField name="from" label={t('absences.firstDay')} />
          <DateField name="to" label={t('absences.lastDay')} validate={validateLastDay} />
        </FieldRow>
        <LeaveEffect effect={previewQuery.data} />
      </Card>
      <Card>
        <SwitchField
          name="is_first_day_half"
          label={isSingleDay ? t('leave.halfDay') : t('leave.firstDayHalf')}
        />
        {!isSingleDay && <SwitchField name="is_last_day_half" label={t('leave.lastDayHalf')} />}
        <TextField name="note" label={t('absences.note')} multiline />
      </Card>
    </FormScreen>
  );
}
