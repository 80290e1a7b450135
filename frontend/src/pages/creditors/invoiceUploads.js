import { startExtraction } from './services';
import { enqueueUploads, uploadQueueHandler } from '../documents/uploadQueue';

export const INVOICE_UPLOAD_KIND = 'invoiceUpload';

export const invoiceUploadHandler = {
  ...uploadQueueHandler,
  async sendItem(api, item) {
    const document = await uploadQueueHandler.sendItem(api, item);
    await startExtraction(api, document.id);
  },
};

/** Queues the upload and extraction of each file, and returns the ids of their documents. */
export function enqueueInvoiceUploads(membership, files) {
  return enqueueUploads(membership, files, { purpose: 'invoice', kind: INVOICE_UPLOAD_KIND });
}
