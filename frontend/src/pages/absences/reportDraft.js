import AsyncStorage from '@react-native-async-storage/async-storage';

import { adapters } from '../../adapters/registry';
import { useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { queryClient } from '../../api/queryClient';
import { buildQueryKey } from '../../api/queryOptions';

const SCHEMA_VERSION = 1;
const STORAGE_KEY_PREFIX = 'rappo.reportDraft';

/**
 * @typedef {object} ReportDraft
 * @property {number} schema_version
 * @property {string} saved_at
 * @property {object} values The form's values. `certificate` is a persisted file or null.
 */

/** @returns {Promise<ReportDraft | null>} */
async function loadDraft(storageKey) {
  const draft = JSON.parse(await AsyncStorage.getItem(storageKey));
  // A draft in an unknown format must not keep anybody from reporting sick.
  return draft?.schema_version === SCHEMA_VERSION ? draft : null;
}

/** Deletes the drafts of `userId` in all entities, with their certificate files. */
export async function deleteReportDrafts(userId) {
  const storageKeys = await AsyncStorage.getAllKeys();
  const userPrefix = `${STORAGE_KEY_PREFIX}.${userId}.`;
  for (const storageKey of storageKeys.filter((key) => key.startsWith(userPrefix))) {
    const file = (await loadDraft(storageKey))?.values.certificate;
    await AsyncStorage.removeItem(storageKey);
    if (file) await adapters.files.deleteFile(file);
  }
}

/** Reads and writes the user's draft of a report for `employeeId` in the active entity. */
export function useReportDraft(employeeId) {
  const { user_id: userId, entity_id: entityId } = useMembership();
  const storageKey = `${STORAGE_KEY_PREFIX}.${userId}.${entityId}.${employeeId}`;
  const key = ['report-draft', employeeId];
  const query = useEntityQuery({
    key,
    resources: [],
    isPersisted: false,
    networkMode: 'always',
    staleTime: 'static',
    fetchData: () => loadDraft(storageKey),
  });

  function setCachedDraft(draft) {
    queryClient.setQueriesData({ queryKey: buildQueryKey(userId, entityId, key) }, draft);
  }

  async function saveDraft(values) {
    const draft = { schema_version: SCHEMA_VERSION, saved_at: new Date().toISOString(), values };
    setCachedDraft(draft);
    await AsyncStorage.setItem(storageKey, JSON.stringify(draft));
  }

  /** Keeps the certificate file, which now belongs to the queue. */
  async function removeSentDraft() {
    setCachedDraft(null);
    await AsyncStorage.removeItem(storageKey);
  }

  async function discardDraft() {
    const file = query.data?.values.certificate;
    await removeSentDraft();
    if (file) await adapters.files.deleteFile(file);
  }

  return { query, saveDraft, removeSentDraft, discardDraft };
}
