import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import {
  Card,
  DateField,
  EmailField,
  FieldRow,
  FormScreen,
  QueryScreen,
  SectionHeader,
  SelectField,
  TextField,
} from '../../components';
import { parsePayValues, PayFields } from './components/PayFields';
import { RoleField } from './components/RoleField';
import { useCreateInvite } from './hooks';
import { getLanguage, LANGUAGE_OPTIONS } from '../../i18n/language';
import { getToday, getWeekStart, shiftDay } from '../../utils/dates';
import { parseHours } from '../../utils/hours';
import { useClientId } from '../../utils/useClientId';
import { LocationsField } from '../entities/components/LocationsField';
import { useLocationsQuery } from '../entities/hooks';
import { ModelField } from '../workingTime/components/ModelField';
import { useWorkingTimeModelsQuery } from '../workingTime/hooks';

function buildInvite({ pay_type, weekly_hours, workload_pct, ...values }) {
  const { email, role, language } = values;
  if (role === 'trustee') return { email, role, language };
  return { ...values, ...parsePayValues({ pay_type, weekly_hours, workload_pct }) };
}

function getDefaultValues(models, locations) {
  const model = models.find(({ is_default }) => is_default);
  const locationIds = locations.filter(({ active }) => active).map(({ id }) => id);
  return {
    email: '',
    language: getLanguage(),
    first_name: '',
    last_name: '',
    location_ids: locationIds.length === 1 ? locationIds : [],
    start_date: getWeekStart(getToday()),
    working_time_model_id: model.id,
    pay_type: 'monthly',
    weekly_hours: parseHours(model.weekly_hours),
    workload_pct: '100',
  };
}

function getLeaverValues(leaver) {
  const contract = leaver.contracts.at(-1);
  const weekStart = getWeekStart(getToday());
  return {
    email: leaver.email,
    role: leaver.role,
    first_name: leaver.first_name,
    last_name: leaver.last_name,
    location_ids: leaver.location_ids,
    start_date: leaver.end_date < weekStart ? weekStart : shiftDay(leaver.end_date, 1),
    working_time_model_id: contract.working_time_model_id,
    pay_type: contract.pay_type,
    weekly_hours: parseHours(contract.weekly_hours),
    workload_pct: String(contract.workload_pct),
  };
}

function InviteForm({ models, locations, leaver, initialRole = 'employee' }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const id = useClientId();
  const createInvite = useCreateInvite();
  const form = useForm({
    defaultValues: {
      ...getDefaultValues(models, locations),
      role: initialRole,
      ...(leaver && getLeaverValues(leaver)),
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormScreen
      form={form}
      title={t('invites.title')}
      subtitle={entity.name}
      submitLabel={t('invites.send')}
      successMessage={t('invites.sent')}
      errorFields={{ already_member: 'email' }}
      onSubmit={(values) => createInvite({ id, ...buildInvite(values) })}
    >
      <Card>
        <EmailField autoComplete="off" />
        <RoleField />
        <SelectField name="language" label={t('invites.language')} options={LANGUAGE_OPTIONS} />
      </Card>
      {role !== 'trustee' && (
        <>
          <SectionHeader title={t('employees.employment')} />
          <Card>
            <FieldRow>
              <TextField name="first_name" label={t('common.firstName')} autoCapitalize="words" />
              <TextField name="last_name" label={t('common.lastName')} autoCapitalize="words" />
            </FieldRow>
            <LocationsField isRequired={role === 'manager'} hint={t('invites.locationsHint')} />
            <DateField name="start_date" label={t('employees.startDate')} icon="calendar-outline" />
            <ModelField models={models} />
            <PayFields />
          </Card>
        </>
      )}
    </FormScreen>
  );
}

export function InviteScreen({ route }) {
  const { t } = useTranslation();
  const locationsQuery = useLocationsQuery();
  const modelsQuery = useWorkingTimeModelsQuery();
  return (
    <QueryScreen
      title={t('invites.title')}
      query={locationsQuery.data ? modelsQuery : locationsQuery}
    >
      {(models) => (
        <InviteForm
          models={models}
          locations={locationsQuery.data}
          leaver={route.params?.leaver}
          initialRole={route.params?.role}
        />
      )}
    </QueryScreen>
  );
}
