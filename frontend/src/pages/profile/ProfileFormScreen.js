import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from './hooks';
import { formatProfileValue } from './profileValues';
import { useMembership } from '../../api/memberships';
import {
  Card,
  DateField,
  FormScreen,
  IntegerField,
  Notice,
  SectionHeader,
  SelectField,
  TextField,
} from '../../components';
import { parseInteger } from '../../utils/numbers';
import { NameFields } from '../auth/components/NameFields';

const MARITAL_STATUSES = [
  'single',
  'married',
  'registered_partnership',
  'separated',
  'divorced',
  'widowed',
];
const INITIAL_BIRTH_DATE = '1990-01-01';

function getDefaultValues(employee) {
  return {
    version: employee.version,
    first_name: employee.first_name,
    last_name: employee.last_name,
    phone: employee.phone,
    address: employee.address,
    emergency_contact: employee.emergency_contact,
    iban: formatProfileValue('iban', employee.iban) ?? '',
    ahv_number: employee.ahv_number,
    birth_date: employee.birth_date,
    marital_status: employee.marital_status,
    child_count: String(employee.child_count),
  };
}

/** Returns only the edited fields, so that saving cannot undo someone else's change to another. */
function buildChanges(values, defaultValues) {
  const changes = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== defaultValues[name]),
  );
  if ('child_count' in changes) changes.child_count = parseInteger(changes.child_count) ?? 0;
  return { ...changes, version: values.version };
}

export function ProfileFormScreen({ route }) {
  const { t } = useTranslation();
  const { employee } = route.params;
  const isOwnRecord = useMembership().employee_id === employee.id;
  const updateProfile = useUpdateProfile();
  const defaultValues = getDefaultValues(employee);
  const form = useForm({ defaultValues });
  const getFieldProps = (name) => ({ name, label: t(`profile.fields.${name}`) });
  const maritalStatusOptions = MARITAL_STATUSES.map((value) => ({
    value,
    label: formatProfileValue('marital_status', value),
  }));
  return (
    <FormScreen
      form={form}
      title={t('profile.editTitle')}
      subtitle={employee.name}
      successMessage={t('common.saved')}
      onSubmit={(values) => updateProfile(employee.id, buildChanges(values, defaultValues))}
    >
      <Card>
        <NameFields />
        <TextField
          {...getFieldProps('phone')}
          inputMode="tel"
          autoComplete={isOwnRecord ? 'tel' : 'off'}
        />
        <TextField
          {...getFieldProps('address')}
          hint={t('profile.addressHint')}
          multiline
          autoCapitalize="words"
          autoComplete={isOwnRecord ? 'street-address' : 'off'}
        />
        <TextField
          {...getFieldProps('emergency_contact')}
          hint={t('profile.emergencyContactHint')}
          autoCapitalize="words"
        />
      </Card>
      <SectionHeader title={t('profile.payroll')} />
      <Card>
        <TextField {...getFieldProps('iban')} autoCapitalize="characters" autoCorrect={false} />
        <TextField
          {...getFieldProps('ahv_number')}
          hint={t('profile.ahvNumberHint')}
          inputMode="numeric"
        />
        <DateField
          {...getFieldProps('birth_date')}
          icon="calendar-outline"
          initialValue={INITIAL_BIRTH_DATE}
          isClearable
        />
        <SelectField {...getFieldProps('marital_status')} options={maritalStatusOptions} />
        <IntegerField {...getFieldProps('child_count')} />
      </Card>
      <Notice tone="primary" icon="shield-lock-outline" message={t('profile.privacyHint')} />
    </FormScreen>
  );
}
