import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  HoursField,
  SectionHeader,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import { SeasonFields } from './components/SeasonFields';
import { TermFields } from './components/TermFields';
import {
  useCreateWorkingTimeModel,
  useDeleteWorkingTimeModel,
  useUpdateWorkingTimeModel,
} from './hooks';
import { getTermValues, parseTermValues } from './termValues';
import { parseHours } from '../../utils/hours';
import { useClientId } from '../../utils/useClientId';

const HOLIDAY_RULES = ['cantonal', 'leave_days'];

function normalizeSeason(season) {
  return { ...season, weekly_hours: parseHours(season.weekly_hours) };
}

function buildModel(values) {
  return {
    ...values,
    ...parseTermValues(values),
    weekly_hours: parseHours(values.weekly_hours),
    seasons: values.seasons.map(normalizeSeason),
  };
}

/** Edits the param `model`, or creates it if it has no id. */
export function WorkingTimeModelFormScreen({ route }) {
  const { t } = useTranslation();
  const { id: modelId, ...model } = route.params.model;
  const clientId = useClientId();
  const createModel = useCreateWorkingTimeModel();
  const updateModel = useUpdateWorkingTimeModel();
  const deleteModel = useDeleteWorkingTimeModel();
  const form = useForm({
    defaultValues: {
      ...model,
      ...getTermValues(model),
      seasons: model.seasons.map(normalizeSeason),
    },
  });
  const holidayRule = useWatch({ control: form.control, name: 'holiday_rule' });
  const holidayRuleOptions = HOLIDAY_RULES.map((value) => ({
    value,
    label: t(`workingTime.holidayRules.${value}`),
    description: t(`workingTime.holidayRuleDescriptions.${value}`),
  }));

  function saveModel(values) {
    return modelId
      ? updateModel(modelId, buildModel(values))
      : createModel({ ...buildModel(values), id: clientId });
  }

  const deletion = {
    title: t('workingTime.deleteTitle', { name: model.name }),
    successMessage: t('workingTime.deleted'),
    onDelete: () => deleteModel(modelId),
  };

  return (
    <FormScreen
      form={form}
      title={modelId ? model.name : t('workingTime.newModel')}
      subtitle={t('workingTime.model')}
      deletion={modelId && !model.is_default && deletion}
      successMessage={t('common.saved')}
      errorFields={{ name_taken: 'name' }}
      onSubmit={saveModel}
    >
      <Card>
        <TextField name="name" label={t('common.name')} isRequired />
        <SelectField
          name="holiday_rule"
          label={t('settings.holidays')}
          options={holidayRuleOptions}
          warning={
            modelId && holidayRule !== model.holiday_rule && t('workingTime.holidayRuleWarning')
          }
        />
        {!model.is_default && <SwitchField name="is_default" label={t('workingTime.isDefault')} />}
      </Card>
      <SectionHeader title={t('workingTime.contractDefaults')} />
      <Card>
        <HoursField
          name="weekly_hours"
          label={t('employees.weeklyHours')}
          hint={holidayRule === 'leave_days' && t('workingTime.hospitalityHoursHint')}
          isRequired
        />
        <TermFields />
      </Card>
      <SeasonFields />
    </FormScreen>
  );
}
