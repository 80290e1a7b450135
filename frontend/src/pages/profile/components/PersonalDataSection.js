import { useTranslation } from 'react-i18next';

import { useMembership, usePermission } from '../../../api/memberships';
import { Card, LabeledValue, SectionHeader, TextLink } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { formatProfileValue } from '../profileValues';

const CONTACT_FIELDS = ['phone', 'email', 'address', 'emergency_contact'];
const PAYROLL_FIELDS = ['iban', 'ahv_number', 'birth_date', 'marital_status', 'child_count'];

/** Shows those of `fields` that the server sent for the reader's role. */
function FieldGroup({ title, employee, fields, trailing }) {
  const { t } = useTranslation();
  const visibleFields = fields.filter((field) => field in employee);
  if (visibleFields.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} trailing={trailing} />
      <Card>
        {visibleFields.map((field) => {
          const text = formatProfileValue(field, employee[field]);
          return (
            <LabeledValue
              key={field}
              label={t(`profile.fields.${field}`)}
              value={text ?? t('profile.notProvided')}
              tone={text ? undefined : 'neutral'}
            />
          );
        })}
      </Card>
    </>
  );
}

export function PersonalDataSection({ employee }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwnRecord = useMembership().employee_id === employee.id;
  const canEdit = usePermission('manage_entity') || isOwnRecord;
  const editLink = canEdit && (
    <TextLink
      icon="pencil-outline"
      label={t('common.edit')}
      disabled={!isOnline}
      onPress={() => openRoute('ProfileForm', { employee })}
    />
  );
  return (
    <>
      <FieldGroup
        title={t('profile.contact')}
        employee={employee}
        fields={CONTACT_FIELDS}
        trailing={editLink}
      />
      <FieldGroup
        title={t('profile.payroll')}
        employee={employee}
        fields={PAYROLL_FIELDS}
        trailing={editLink}
      />
    </>
  );
}
