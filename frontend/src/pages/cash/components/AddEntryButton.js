import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton, OptionSheet } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getMonthEnd, getToday } from '../../../utils/dates';

/** A new entry starts in the shown `month` if that is a past and open one, and otherwise today. */
export function AddEntryButton({ book, month, isMonthClosed }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {
      value: 'camera',
      icon: 'camera-outline',
      label: t('cash.add.camera'),
      description: t('cash.add.cameraHint'),
    },
    { value: 'photos', icon: 'image-multiple-outline', label: t('documents.sources.photos') },
    { value: 'files', icon: 'folder-open-outline', label: t('documents.sources.files') },
    { value: null, icon: 'pencil-outline', label: t('cash.add.manual') },
  ];

  function openForm(source) {
    setIsOpen(false);
    const monthEnd = getMonthEnd(month);
    const date = !isMonthClosed && monthEnd < getToday() ? monthEnd : getToday();
    openRoute('CashEntryForm', { source, cash_book_id: book.id, date });
  }

  return (
    <>
      <OnlineButton
        icon="camera-outline"
        label={t('cash.add.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          role="button"
          title={t('cash.add.title')}
          options={options}
          onSelect={openForm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
