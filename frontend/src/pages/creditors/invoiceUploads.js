import { randomUUID } from 'expo-crypto';

import { startExtraction } from './services';
import { adapters } from '../../adapters/registry';
import { enqueueItem } from '../../offline/queue';
import { uploadQueueHandler } from '../documents/uploadQueue';

export const INVOICE_UPLOAD_KIND = 'invoiceUpload';

export const invoiceUploadHandler = {
  ...uploadQueueHandler,
  async sendItem(api, item) {
    const document = await uploadQueueHandler.sendItem(api, item);
    await startExtraction(api, document.id);
  },
};

/** Queues the upload and extraction of a file, and returns the id that its document will have. */
export async function enqueueInvoiceUpload(membership, pickedFile) {
  const id = randomUUID();
  const payload = { file: await adapters.files.persistFile(pickedFile), purpose: 'invoice' };
  await enqueueItem(membership, { id, kind: INVOICE_UPLOAD_KIND, payload });
  return id;
}
