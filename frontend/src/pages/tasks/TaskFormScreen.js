import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStatusOptions } from './components/StatusSheet';
import { useCreateTask, useTaskQuery, useUpdateTask } from './hooks';
import { useMembership } from '../../api/memberships';
import {
  Avatar,
  Card,
  DateField,
  FormScreen,
  QueryScreen,
  QueryView,
  SelectField,
  TextField,
} from '../../components';
import { useClientId } from '../../utils/useClientId';
import { DocumentsField } from '../documents/components/DocumentsField';
import { useMembersQuery } from '../entities/hooks';

const NEW_TASK = {
  title: '',
  description: '',
  assignee_id: null,
  due: null,
  status: 'open',
  documents: [],
  can_assign: true,
};

function buildPayload({ title, description, assignee_id, due, status, documents }) {
  return {
    title,
    description,
    assignee_id,
    due,
    status,
    document_ids: documents.map(({ id }) => id),
  };
}

/** Leaves out the unedited fields, so that saving after a conflict keeps others' changes to them. */
function buildChanges(values, initialValues) {
  const initialPayload = buildPayload(initialValues);
  const changedEntries = Object.entries(buildPayload(values)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialPayload[name]),
  );
  return { version: values.version, ...Object.fromEntries(changedEntries) };
}

function AssigneeField({ task }) {
  const { t } = useTranslation();
  const membersQuery = useMembersQuery();
  const members = membersQuery.data ?? [];
  const { assignee } = task;
  // The current assignee stays a choice after their membership has ended.
  const isAssigneeMissing = assignee && !members.some(({ user_id }) => user_id === assignee.id);
  const candidates = isAssigneeMissing
    ? [...members, { user_id: assignee.id, name: assignee.name }]
    : members;
  const options = [
    { value: null, label: t('tasks.unassigned'), icon: 'account-outline', tone: 'neutral' },
    ...candidates.map(({ user_id, name, role }) => ({
      value: user_id,
      label: name,
      description: role && t(`roles.${role}`),
      leading: <Avatar name={name} />,
    })),
  ];
  return (
    <SelectField
      name="assignee_id"
      label={t('tasks.assignee')}
      options={options}
      disabled={!task.can_assign}
      hint={!task.can_assign && t('tasks.assigneeLocked', { name: task.creator.name })}
    >
      <QueryView query={membersQuery}>{() => null}</QueryView>
    </SelectField>
  );
}

function TaskForm({ task, onSubmit, ...screenProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: task });
  return (
    <FormScreen
      form={form}
      errorFields={{ document_ids: 'documents' }}
      onSubmit={(values) => onSubmit(values, form.formState.defaultValues)}
      {...screenProps}
    >
      <Card>
        <TextField name="title" label={t('tasks.title')} isRequired autoFocus={!task.title} />
        <TextField name="description" label={t('tasks.description')} multiline />
        <AssigneeField task={task} />
        <DateField name="due" label={t('tasks.due')} icon="calendar-outline" isClearable />
        <SelectField name="status" label={t('tasks.status')} options={useStatusOptions()} />
      </Card>
      <DocumentsField
        name="documents"
        label={t('menu.Documents')}
        hint={t('tasks.documentsHint')}
      />
    </FormScreen>
  );
}

function CreateTaskForm({ navigation, defaultValues }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const id = useClientId();
  const createTask = useCreateTask();
  return (
    <TaskForm
      task={{ ...NEW_TASK, ...defaultValues }}
      title={t('tasks.new')}
      subtitle={entity.name}
      submitLabel={t('tasks.create')}
      successMessage={t('tasks.created')}
      onSubmit={(values) => createTask({ id, ...buildPayload(values) })}
      onSaved={() => navigation.replace('Task', { id })}
    />
  );
}

function EditTaskForm({ id }) {
  const { t } = useTranslation();
  const updateTask = useUpdateTask();
  return (
    <QueryScreen title={t('tasks.edit')} query={useTaskQuery(id)}>
      {(task) => (
        <TaskForm
          task={task}
          title={t('tasks.edit')}
          successMessage={t('common.saved')}
          onSubmit={(values, initialValues) => updateTask(id, buildChanges(values, initialValues))}
        />
      )}
    </QueryScreen>
  );
}

/** Edits the task with `id`, or creates one that starts with `defaultValues`. */
export function TaskFormScreen({ navigation, route }) {
  const { id, defaultValues } = route.params ?? {};
  if (id) return <EditTaskForm id={id} />;
  return <CreateTaskForm navigation={navigation} defaultValues={defaultValues} />;
}
