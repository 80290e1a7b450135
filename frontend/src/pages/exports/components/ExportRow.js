import { ExportKindRow } from './ExportKindRow';
import { useExport } from '../useExport';

/** A row that starts an export of `kind` with the request body `values`. */
export function ExportRow({ kind, values }) {
  const { startExport, isStarting, exportSheet } = useExport();
  return (
    <>
      <ExportKindRow kind={kind} isLoading={isStarting} onPress={() => startExport(kind, values)} />
      {exportSheet}
    </>
  );
}
