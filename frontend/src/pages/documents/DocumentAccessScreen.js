import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SHAREABLE_ROLES } from './formatting';
import { useDocumentQuery, useUpdateDocument } from './hooks';
import {
  Avatar,
  Card,
  FormScreen,
  QueryScreen,
  Row,
  RowGroup,
  SectionHeader,
  SelectField,
  SwitchField,
} from '../../components';
import { useMembersQuery } from '../entities/hooks';

function buildFormValues({ version, visible_roles, visible_user_ids }) {
  const roles = Object.fromEntries(
    SHAREABLE_ROLES.map((role) => [role, visible_roles.includes(role)]),
  );
  return { version, roles, visible_user_ids };
}

/** Returns why `member` sees `document` whatever is shared, or null if they do not. */
function getPermanentAccessReason(document, { role, user_id }) {
  if (role === 'admin') return 'admin';
  if (user_id === document.uploaded_by) return 'uploader';
  return document.approver_ids.includes(user_id) ? 'approver' : null;
}

function AccessForm({ document, members }) {
  const { t } = useTranslation();
  const updateDocument = useUpdateDocument();
  const form = useForm({ defaultValues: buildFormValues(document) });
  const permanentMembers = members.filter((member) => getPermanentAccessReason(document, member));
  const options = members
    .filter((member) => !permanentMembers.includes(member))
    .map(({ user_id, name, role }) => ({
      value: user_id,
      label: name,
      description: t(`roles.${role}`),
      leading: <Avatar name={name} />,
    }));

  function saveAccess({ roles, ...values }) {
    const visibleRoles = SHAREABLE_ROLES.filter((role) => roles[role]);
    return updateDocument(document.id, { ...values, visible_roles: visibleRoles });
  }

  return (
    <FormScreen
      form={form}
      title={t('documents.access')}
      subtitle={document.name}
      successMessage={t('documents.accessSaved')}
      onSubmit={saveAccess}
    >
      <SectionHeader title={t('documents.shareWith')} />
      <Card>
        {SHAREABLE_ROLES.map((role) => (
          <SwitchField
            key={role}
            name={`roles.${role}`}
            label={t(`documents.roles.${role}`)}
            description={t('documents.personCount', {
              count: members.filter((member) => member.role === role).length,
            })}
          />
        ))}
      </Card>
      {options.length > 0 && (
        <SelectField
          isMultiple
          name="visible_user_ids"
          label={t('documents.people')}
          options={options}
        />
      )}
      <SectionHeader title={t('documents.permanentAccess')} />
      <RowGroup>
        {permanentMembers.map((member) => (
          <Row
            key={member.user_id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={t(`documents.accessReasons.${getPermanentAccessReason(document, member)}`)}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

export function DocumentAccessScreen({ route }) {
  const { t } = useTranslation();
  const membersQuery = useMembersQuery();
  return (
    <QueryScreen title={t('documents.access')} query={useDocumentQuery(route.params.id)}>
      {(document) => (
        <QueryScreen title={t('documents.access')} query={membersQuery}>
          {(members) => <AccessForm document={document} members={members} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
