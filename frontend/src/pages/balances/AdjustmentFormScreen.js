import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignField } from './components/SignField';
import { useCreateAdjustment, useDeleteAdjustment, useUpdateAdjustment } from './hooks';
import { ADJUSTMENT_ICONS } from './monthFigures';
import {
  Card,
  DateField,
  FormScreen,
  HoursField,
  Notice,
  SelectField,
  TextField,
} from '../../components';
import { getToday } from '../../utils/dates';
import { formatHours, parseHours } from '../../utils/hours';
import { useClientId } from '../../utils/useClientId';

const ERROR_FIELDS = { minutes: 'hours', opening_adjustment_exists: 'kind' };

function buildFormValues({ kind, date = getToday(), minutes, note = '', version }) {
  const hours = minutes === undefined ? '' : parseHours(formatHours(Math.abs(minutes)));
  return { kind, date, hours, isNegative: minutes < 0, note, version };
}

function buildAdjustment({ hours, isNegative, ...values }) {
  const minutes = Math.round(parseHours(hours) * 60);
  return { ...values, minutes: isNegative || values.kind === 'payout' ? -minutes : minutes };
}

function AdjustmentFields() {
  const { t } = useTranslation();
  const kind = useWatch({ name: 'kind' });
  const kindOptions = Object.entries(ADJUSTMENT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`balances.kinds.${value}`),
  }));
  return (
    <>
      <Card>
        <SelectField name="kind" label={t('balances.kind')} options={kindOptions} />
        <Notice tone="primary" message={t(`balances.kindHints.${kind}`)} />
      </Card>
      <Card>
        {kind !== 'payout' && <SignField />}
        <HoursField name="hours" label={t('balances.hours')} isRequired />
        <DateField name="date" label={t('entries.date')} icon="calendar-outline" />
        <TextField name="note" label={t('balances.note')} hint={t('balances.noteHint')} />
      </Card>
    </>
  );
}

/** Edits `adjustment` of `employee`. Without an `id`, it holds the initial values of a new one. */
export function AdjustmentFormScreen({ route }) {
  const { t } = useTranslation();
  const { employee, adjustment } = route.params;
  const id = useClientId();
  const createAdjustment = useCreateAdjustment();
  const updateAdjustment = useUpdateAdjustment();
  const deleteAdjustment = useDeleteAdjustment();
  const form = useForm({ defaultValues: buildFormValues(adjustment) });

  function saveAdjustment(values) {
    if (adjustment.id) return updateAdjustment(adjustment.id, buildAdjustment(values));
    return createAdjustment({ ...buildAdjustment(values), id, employee_id: employee.id });
  }

  const deletion = {
    title: t('balances.deleteTitle'),
    message: t('balances.deleteMessage'),
    successMessage: t('balances.deleted'),
    onDelete: () => deleteAdjustment(adjustment.id),
  };

  return (
    <FormScreen
      form={form}
      title={t('balances.adjust')}
      subtitle={employee.name}
      deletion={adjustment.id && deletion}
      successMessage={t('balances.saved')}
      errorFields={ERROR_FIELDS}
      onSubmit={saveAdjustment}
    >
      <AdjustmentFields />
    </FormScreen>
  );
}
