import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '../../components';
import { ExportSheet } from './components/ExportSheet';
import { useCreateExport } from './hooks';

/** `startExport(kind, values)` requests an export, calls `onStarted` and opens `exportSheet`. */
export function useExport(onStarted) {
  const createExport = useCreateExport();
  const [exportId, setExportId] = useState(null);
  const action = useAction(async (kind, values) => {
    const { id } = await createExport(kind, values);
    onStarted?.();
    setExportId(id);
  });
  return {
    startExport: (kind, values) => action.run(kind, { id: randomUUID(), ...values }),
    isStarting: action.isRunning,
    exportSheet: exportId && <ExportSheet id={exportId} onDismiss={() => setExportId(null)} />,
  };
}
