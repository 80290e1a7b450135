import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { RESOURCES } from './hooks';
import { uploadDocument } from './services';
import { adapters } from '../../adapters/registry';
import { useMembership } from '../../api/memberships';
import { enqueueItem } from '../../offline/queue';
import { useQueueItems } from '../../offline/queueStore';

/** The sent fraction of each running upload, by queue item id. */
const useProgressStore = create(() => ({}));

/**
 * Queues one upload per file, and returns the ids that their documents will have. Another `kind`
 * needs a handler that wraps `uploadQueueHandler`.
 */
export async function enqueueUploads(membership, files, { purpose, folder, kind = 'upload' }) {
  const documentIds = [];
  for (const pickedFile of files) {
    const id = randomUUID();
    const file = await adapters.files.persistFile(pickedFile);
    await enqueueItem(membership, { id, kind, payload: { file, purpose, folder } });
    documentIds.push(id);
  }
  return documentIds;
}

/** Resolves with the document, whose id is that of the item. */
async function sendUpload(api, { id, payload: { file, purpose, folder } }) {
  const setProgress = (progress) => useProgressStore.setState({ [id]: progress });
  setProgress(0);
  try {
    return await uploadDocument(api, file, { id, purpose, folder, onProgress: setProgress });
  } finally {
    setProgress(undefined);
  }
}

export const uploadQueueHandler = {
  sendItem: sendUpload,
  resources: RESOURCES,
  releaseItem: (item) => adapters.files.deleteFile(item.payload.file),
};

/** Returns the active entity's waiting and rejected uploads for `purpose`. */
export function useQueuedUploads(purpose) {
  const entityId = useMembership()?.entity_id;
  return useQueueItems().filter(
    (item) => item.entityId === entityId && item.payload.purpose === purpose,
  );
}

/** Returns the sent fraction of a queued upload, or undefined while it is not being sent. */
export function useUploadProgress(itemId) {
  return useProgressStore((progressById) => progressById[itemId]);
}

export function useIsUploading() {
  return useProgressStore((progressById) =>
    Object.values(progressById).some((progress) => progress !== undefined),
  );
}
