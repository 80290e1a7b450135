import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, TextLink } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { DocumentPreview } from '../../documents/components/DocumentPreview';
import { FileSourceSheet } from '../../documents/components/FileSourceSheet';
import { UploadProgressRow } from '../../documents/components/UploadProgressRow';

/**
 * An entry's receipt, its upload, or the row that adds one, which takes `addRowProps`.
 * `upload` and `uploadReceipt` come from `useReceiptUpload`.
 */
export function ReceiptSection({ documentId, canReplace, addRowProps, upload, uploadReceipt }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPicking, setIsPicking] = useState(false);
  const pickerProps = { disabled: !isOnline, onPress: () => setIsPicking(true) };

  if (upload) {
    return (
      <RowGroup>
        <UploadProgressRow {...upload} />
      </RowGroup>
    );
  }
  return (
    <>
      {documentId ? (
        <DocumentPreview documentId={documentId} />
      ) : (
        <RowGroup>
          <Row
            icon="camera-plus-outline"
            title={t('cash.receipt.add')}
            aria-label={t('cash.receipt.add')}
            {...pickerProps}
            {...addRowProps}
          />
        </RowGroup>
      )}
      {documentId && canReplace && <TextLink label={t('cash.receipt.replace')} {...pickerProps} />}
      {isPicking && (
        <FileSourceSheet
          title={t('cash.receipt.add')}
          onPick={uploadReceipt}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
