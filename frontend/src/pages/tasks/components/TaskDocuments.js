import { useTranslation } from 'react-i18next';

import { Notice, RowGroup, SectionHeader, useAction } from '../../../components';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { useUpdateDocument } from '../../documents/hooks';

/** Names the `documents` that `user` cannot open, and offers to share those that may be shared. */
function MissingAccessNotice({ user, documents }) {
  const { t } = useTranslation();
  const updateDocument = useUpdateDocument();
  const shareableDocuments = documents.filter((document) => document.can_edit);

  async function shareDocuments() {
    for (const { id, version, visible_user_ids } of shareableDocuments) {
      await updateDocument(id, { version, visible_user_ids: [...visible_user_ids, user.id] });
    }
  }

  const shareAction = useAction(shareDocuments, {
    confirmation: {
      title: t('tasks.shareTitle', { name: user.name }),
      message: shareableDocuments.map((document) => document.name).join('\n'),
      confirmLabel: t('tasks.share'),
    },
    successMessage: t('tasks.shared', { name: user.name }),
  });
  const action = {
    label: t('tasks.share'),
    isLoading: shareAction.isRunning,
    disabled: shareAction.isDisabled,
    onPress: shareAction.run,
  };
  const documentNames = documents.map((document) => document.name).join(', ');
  return (
    <Notice
      icon="lock-outline"
      message={t('tasks.missingAccess', { name: user.name, documents: documentNames })}
      action={shareableDocuments.length > 0 && action}
    />
  );
}

export function TaskDocuments({ task }) {
  const { t } = useTranslation();
  if (task.documents.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('menu.Documents')} />
      <RowGroup>
        {task.documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
      {task.missing_access.map(({ user, document_ids }) => (
        <MissingAccessNotice
          key={user.id}
          user={user}
          documents={task.documents.filter(({ id }) => document_ids.includes(id))}
        />
      ))}
    </>
  );
}
