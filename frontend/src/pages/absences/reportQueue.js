import { randomUUID } from 'expo-crypto';

import { RESOURCES } from './hooks';
import { addCertificate, createReport } from './services';
import { adapters } from '../../adapters/registry';
import { enqueueItem } from '../../offline/queue';
import { useQueueItems } from '../../offline/queueStore';
import { uploadDocument } from '../documents/services';

/**
 * An item sends `payload.report`, or else `payload.file` as a certificate of that report. They are
 * separate items, so that a slow or rejected upload does not hold the report back.
 * @type {import('../../offline/queue').QueueHandler}
 */
export const reportQueueHandler = {
  resources: RESOURCES,
  async sendItem(api, { id, payload: { report, file } }) {
    if (!file) return createReport(api, report);
    await uploadDocument(api, file, { id, purpose: 'certificate' });
    return addCertificate(api, report.id, id);
  },
  async releaseItem({ payload: { file } }) {
    if (file) await adapters.files.deleteFile(file);
  },
};

/** Queues a new report, followed by its persisted `file` if it has one. */
export async function enqueueReport(membership, report, file) {
  const payloads = file ? [{ report }, { report, file }] : [{ report }];
  await Promise.all(
    payloads.map((payload) =>
      enqueueItem(membership, { id: randomUUID(), kind: 'report', groupId: report.id, payload }),
    ),
  );
}

/** Queues a picked file for a report that the server already has. */
export async function enqueueCertificate(membership, { id, employee_id, from, to }, pickedFile) {
  const file = await adapters.files.persistFile(pickedFile);
  const payload = { report: { id, employee_id, from, to }, file };
  await enqueueItem(membership, { id: randomUUID(), kind: 'report', payload });
}

/** Returns the next item of each of the user's unsent groups, in any entity. */
export function useUnsentReportItems() {
  return useQueueItems('report').filter(
    (item, index, items) => items.findIndex(({ groupId }) => groupId === item.groupId) === index,
  );
}
