import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDayCount } from './days';
import { useCreateLeaveAdjustment, useLeaveYearQuery } from './hooks';
import { KIND_STYLES, LEAVE_ACCOUNTS } from './kinds';
import { Card, FormScreen, SegmentedField, SelectField, TextField } from '../../components';
import { joinParts } from '../../utils/text';
import { useClientId } from '../../utils/useClientId';
import { SignField } from '../balances/components/SignField';

const ADJUSTMENT_KINDS = ['opening', 'correction'];

export function LeaveAdjustmentScreen({ route }) {
  const { t } = useTranslation();
  const { employee, year } = route.params;
  const id = useClientId();
  const createAdjustment = useCreateLeaveAdjustment();
  const leaveYear = useLeaveYearQuery(employee.id, year).data;
  const hasOpening = leaveYear?.adjustments.some(({ kind }) => kind === 'opening');
  const form = useForm({
    defaultValues: {
      kind: hasOpening ? 'correction' : 'opening',
      account: 'vacation',
      isNegative: false,
      days: '',
      reason: '',
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  function saveAdjustment({ isNegative, days, ...values }) {
    const signedDays = `${isNegative ? '-' : ''}${parseDayCount(days)}`;
    return createAdjustment(employee.id, { id, year, days: signedDays, ...values });
  }

  return (
    <FormScreen
      form={form}
      title={t('leave.adjustments.new')}
      subtitle={joinParts(employee.name, year)}
      successMessage={t('common.saved')}
      onSubmit={saveAdjustment}
    >
      <Card>
        <SegmentedField
          name="kind"
          label={t('absences.type')}
          options={ADJUSTMENT_KINDS.map((value) => ({
            value,
            label: t(`leave.adjustments.kinds.${value}`),
          }))}
          hint={t(`leave.adjustments.hints.${kind}`, { year })}
        />
        {leaveYear?.holiday_leave && (
          <SelectField
            name="account"
            label={t('leave.adjustments.account')}
            options={LEAVE_ACCOUNTS.map((value) => ({
              value,
              label: t(`absenceKinds.${value}`),
              ...KIND_STYLES[value],
            }))}
          />
        )}
      </Card>
      <Card>
        <SignField />
        <TextField
          name="days"
          label={t('leave.adjustments.days')}
          inputMode="decimal"
          isRequired
          validate={(text) => parseDayCount(text) !== null || t('leave.adjustments.invalidDays')}
        />
        <TextField
          name="reason"
          label={t('leave.adjustments.reason')}
          isRequired={kind === 'correction'}
        />
      </Card>
    </FormScreen>
  );
}
