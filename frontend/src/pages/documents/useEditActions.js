import { useTranslation } from 'react-i18next';

import { MoveSheet } from './components/MoveSheet';
import { NameSheet } from './components/NameSheet';
import { useIsOnline } from '../../stores/connectionStore';

/** Returns the `HeaderMenu` actions that rename and move a folder or a document. */
export function useEditActions({ name, onRename, ...moveProps }) {
  const { t } = useTranslation();
  const disabled = !useIsOnline();
  return [
    {
      value: 'rename',
      icon: 'pencil-outline',
      label: t('documents.rename'),
      disabled,
      renderSheet: (onDismiss) => (
        <NameSheet
          title={t('documents.rename')}
          initialName={name}
          successMessage={t('documents.renamed')}
          onSubmit={onRename}
          onDismiss={onDismiss}
        />
      ),
    },
    {
      value: 'move',
      icon: 'folder-move-outline',
      label: t('documents.move'),
      disabled,
      renderSheet: (onDismiss) => <MoveSheet {...moveProps} onDismiss={onDismiss} />,
    },
  ];
}
