import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '../../components';
import { useUploadDocument } from '../documents/hooks';

/**
 * Uploads the first of the picked files and passes its id to `onUploaded`. While that runs,
 * `upload` holds the props of `UploadProgressRow`.
 */
export function useReceiptUpload(onUploaded, actionOptions) {
  const uploadDocument = useUploadDocument();
  const [upload, setUpload] = useState(null);

  const uploadAction = useAction(async (file, id) => {
    const onProgress = (progress) => setUpload((current) => current && { ...current, progress });
    setUpload({ fileName: file.name, progress: 0 });
    try {
      await uploadDocument(file, { id, purpose: 'receipt', onProgress });
      await onUploaded(id);
    } finally {
      setUpload(null);
    }
  }, actionOptions);

  function uploadReceipt([file]) {
    if (file) uploadAction.run(file, randomUUID());
  }

  return { upload, uploadReceipt };
}
