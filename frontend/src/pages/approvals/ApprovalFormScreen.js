import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { APPROVAL_TYPE_ICONS } from './approvalTypes';
import { useMembership } from '../../api/memberships';
import {
  Card,
  FormScreen,
  QueryScreen,
  SectionHeader,
  SelectField,
  TextField,
} from '../../components';
import { ApproversField } from './components/ApproversField';
import { useCreateApproval, useUpdateApproval } from './hooks';
import { useClientId } from '../../utils/useClientId';
import { DocumentsField } from '../documents/components/DocumentsField';
import { useMembersQuery } from '../entities/hooks';

const EMPTY_APPROVAL = { title: '', type: null, description: '', documents: [], steps: [] };

function buildFormValues({ title, type, description, documents, steps }) {
  return { title, type, description, documents, approvers: steps.map((step) => step.approver) };
}

function ApprovalForm({ approval, template = EMPTY_APPROVAL, members, onCreated }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const id = useClientId();
  const createApproval = useCreateApproval();
  const updateApproval = useUpdateApproval();
  const form = useForm({
    defaultValues: approval
      ? { ...buildFormValues(approval), version: approval.version }
      : buildFormValues(template),
  });
  const typeOptions = Object.entries(APPROVAL_TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`approvals.types.${value}`),
  }));

  function saveApproval({ documents, approvers, ...values }) {
    const body = {
      ...values,
      document_ids: documents.map((document) => document.id),
      approver_ids: approvers.map((approver) => approver.id),
    };
    return approval ? updateApproval(approval.id, body) : createApproval({ id, ...body });
  }

  return (
    <FormScreen
      form={form}
      title={approval ? t('approvals.edit') : t('approvals.create')}
      subtitle={entity.name}
      submitLabel={approval ? t('common.save') : t('approvals.send')}
      successMessage={approval ? t('common.saved') : t('approvals.sent')}
      errorFields={{ document_ids: 'documents', approver_ids: 'approvers' }}
      onSubmit={saveApproval}
      onSaved={approval ? undefined : onCreated}
    >
      <Card>
        <TextField name="title" label={t('approvals.title')} isRequired />
        <SelectField name="type" label={t('approvals.type')} options={typeOptions} isRequired />
        <TextField name="description" label={t('approvals.description')} multiline />
      </Card>
      <DocumentsField name="documents" label={t('menu.Documents')} />
      <SectionHeader title={t('approvals.approvers')} />
      <Card>
        <ApproversField name="approvers" members={members} />
      </Card>
    </FormScreen>
  );
}

/** Edits the request in `route.params.approval`, or creates one, as a copy of `template` if given. */
export function ApprovalFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('menu.Approvals')} query={useMembersQuery()}>
      {(members) => (
        <ApprovalForm
          approval={route.params?.approval}
          template={route.params?.template}
          members={members}
          onCreated={({ id }) => navigation.replace('Approval', { id })}
        />
      )}
    </QueryScreen>
  );
}
