import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen } from '../../components';
import { RoleField } from './components/RoleField';
import { useUpdateMembership } from './hooks';
import { useMembership } from '../../api/memberships';
import { askConfirmation } from '../../stores/feedbackStore';
import { LocationsField } from '../entities/components/LocationsField';

export function MembershipFormScreen({ route }) {
  const { t } = useTranslation();
  const { employee } = route.params;
  const isOwnRecord = useMembership().employee_id === employee.id;
  const updateMembership = useUpdateMembership();
  const form = useForm({
    defaultValues: {
      version: employee.version,
      role: employee.role,
      location_ids: employee.location_ids,
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  function confirmOwnDemotion() {
    return askConfirmation({
      title: t('employees.ownDemotionTitle'),
      message: t('employees.ownDemotionMessage'),
      confirmLabel: t('common.save'),
      isDestructive: true,
    });
  }

  async function saveMembership(values) {
    if (isOwnRecord && values.role !== 'admin' && !(await confirmOwnDemotion())) return false;
    return updateMembership(employee.id, values);
  }

  return (
    <FormScreen
      form={form}
      title={t('employees.roleAndLocations')}
      subtitle={employee.name}
      successMessage={t('common.saved')}
      errorFields={{ last_admin: 'role' }}
      onSubmit={saveMembership}
    >
      <Card>
        <RoleField isStaffOnly hint={t(`employees.roleDescriptions.${role}`)} />
        <LocationsField isRequired={role === 'manager'} hint={t('employees.locationsHint')} />
      </Card>
    </FormScreen>
  );
}
