import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DocumentPickerSheet } from './DocumentPickerSheet';
import { DocumentRow } from './DocumentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { UploadProgressRow } from './UploadProgressRow';
import {
  FieldFrame,
  IconButton,
  Row,
  RowGroup,
  SectionHeader,
  useAction,
  useField,
} from '../../../components';
import { useUploadDocument } from '../hooks';

/** A form field whose value is an array of documents, which the user chooses or uploads. */
export function DocumentsField({ name, label, hint }) {
  const { t } = useTranslation();
  const { getValues, clearErrors } = useFormContext();
  const uploadDocument = useUploadDocument();
  const [openSheet, setOpenSheet] = useState(null);
  const [upload, setUpload] = useState(null);
  const {
    value: documents,
    onChange,
    errorMessage,
  } = useField({
    name,
    validate: () => !upload || t('documents.waitForUpload'),
  });
  const isUploading = upload !== null;
  const closeSheet = () => setOpenSheet(null);
  const isSelected = (id) => getValues(name).some((document) => document.id === id);

  // Removes the message of a submit that was attempted during the upload.
  useEffect(() => {
    if (!isUploading && errorMessage === t('documents.waitForUpload')) clearErrors(name);
  }, [isUploading, errorMessage, clearErrors, name, t]);

  function toggleDocument(document) {
    onChange(
      isSelected(document.id)
        ? getValues(name).filter(({ id }) => id !== document.id)
        : [...getValues(name), document],
    );
  }

  // A retry passes the same ids, and skips the files that have arrived.
  const uploadAction = useAction(async (uploads) => {
    try {
      for (const { id, file } of uploads.filter((item) => !isSelected(item.id))) {
        const onProgress = (progress) => setUpload({ fileName: file.name, progress });
        onProgress(0);
        const document = await uploadDocument(file, { id, onProgress });
        if (!isSelected(id)) toggleDocument(document);
      }
    } finally {
      setUpload(null);
    }
  });

  return (
    <>
      <SectionHeader title={label} />
      <FieldFrame errorMessage={errorMessage} hint={hint}>
        <RowGroup>
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              trailing={
                <IconButton
                  icon="close"
                  label={t('documents.remove', { name: document.name })}
                  onPress={() => toggleDocument(document)}
                />
              }
            />
          ))}
          {upload ? (
            <UploadProgressRow {...upload} />
          ) : (
            <Row
              icon="paperclip"
              title={t('documents.add')}
              onPress={() => setOpenSheet('picker')}
            />
          )}
        </RowGroup>
      </FieldFrame>
      {openSheet === 'picker' && (
        <DocumentPickerSheet
          title={label}
          selectedIds={documents.map(({ id }) => id)}
          onToggle={toggleDocument}
          onUpload={() => setOpenSheet('source')}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'source' && (
        <FileSourceSheet
          isMultiple
          title={t('documents.upload')}
          onPick={(files) => uploadAction.run(files.map((file) => ({ id: randomUUID(), file })))}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
