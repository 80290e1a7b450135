import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '../../components';
import { ExportSheet } from './components/ExportSheet';
import { useCreateExport } from './hooks';

/** `startExport(kind, values)` requests an export, calls `onStarted` and opens `exportSheet`. */
export function useExport(onStarted) {
  const createExport = useCreateExport();
  const [request, setRequest] = useState(null);

  async function sendRequest({ id, kind, values }) {
    await createExport(kind, { id, ...values });
    onStarted?.();
    setRequest({ id, kind, values });
  }

  const action = useAction(sendRequest);
  return {
    startExport: (kind, values) => action.run({ id: randomUUID(), kind, values }),
    isStarting: action.isRunning,
    exportSheet: request && (
      <ExportSheet
        id={request.id}
        onRetry={() => sendRequest({ ...request, id: randomUUID() })}
        onDismiss={() => setRequest(null)}
      />
    ),
  };
}
