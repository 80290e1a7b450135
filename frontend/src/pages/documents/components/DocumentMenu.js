import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { adapters } from '../../../adapters/registry';
import { HeaderMenu, Notice, useAction } from '../../../components';
import { splitFileName } from '../../../utils/fileNames';
import { useDeleteDocument, useUpdateDocument } from '../hooks';
import { useEditActions } from '../useEditActions';

export function DocumentMenu({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateDocument = useUpdateDocument();
  const deleteDocument = useDeleteDocument(() => navigation.goBack());
  const linkAction = useAction(() => adapters.sharing.shareText(document.link));
  const deleteAction = useAction(() => deleteDocument(document.id), {
    confirmation: {
      title: t('documents.deleteTitle', { name: document.name }),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('documents.deleted'),
  });
  const { stem, extension } = splitFileName(document.name);
  const saveValues = (values) =>
    updateDocument(document.id, { version: document.version, ...values });
  const editActions = useEditActions({
    name: stem,
    currentPath: document.folder,
    onRename: (name) =>
      saveValues({ name: extension ? splitFileName(name).stem + extension : name }),
    onMove: (folder) => saveValues({ folder }),
  });
  const actions = [
    {
      value: 'link',
      icon: 'link-variant',
      label: t('documents.sendLink'),
      description: t('documents.sendLinkHint'),
      run: linkAction.run,
    },
    ...(document.can_edit ? editActions : []),
    document.can_delete && {
      value: 'delete',
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('common.delete'),
      disabled: deleteAction.isDisabled,
      run: deleteAction.run,
    },
  ];
  return (
    <HeaderMenu title={document.name} actions={actions}>
      <Notice
        tone="neutral"
        message={t('documents.uploadedBy', {
          name: document.uploader.name,
          time: document.uploaded_at,
        })}
      />
    </HeaderMenu>
  );
}
