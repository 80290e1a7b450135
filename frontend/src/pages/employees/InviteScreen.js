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
import { useCreateInvite, useInviteDefaultsQuery } from './hooks';
import { getLanguage, LANGUAGE_OPTIONS } from '../../i18n/language';
import { getToday, getWeekStart } from '../../utils/dates';
import { parseHours } from '../../utils/hours';
import { useClientId } from '../../utils/useClientId';
import { LocationsField } from '../entities/components/LocationsField';

function buildInvite({
  email,
  role,
  language,
  first_name,
  last_name,
  location_ids,
  start_date,
  ...payValues
}) {
  if (role === 'trustee') return { email, role, language };
  return {
    email,
    role,
    language,
    first_name,
    last_name,
    location_ids,
    start_date,
    ...parsePayValues(payValues),
  };
}

function InviteForm({ defaults }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const id = useClientId();
  const createInvite = useCreateInvite();
  const form = useForm({
    defaultValues: {
      email: '',
      role: 'employee',
      language: getLanguage(),
      first_name: '',
      last_name: '',
      location_ids: [],
      start_date: getWeekStart(getToday()),
      pay_type: 'monthly',
      weekly_hours: parseHours(defaults.weekly_hours),
      workload_pct: '100',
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
            <LocationsField isRequired={role === 'manager'} />
            <DateField name="start_date" label={t('employees.startDate')} icon="calendar-outline" />
            <PayFields />
          </Card>
        </>
      )}
    </FormScreen>
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('invites.title')} query={useInviteDefaultsQuery()}>
      {(defaults) => <InviteForm defaults={defaults} />}
    </QueryScreen>
  );
}
