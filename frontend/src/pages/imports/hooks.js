import { IMPORT_KINDS } from './importKinds';
import { importFile, previewImport, shareTemplate } from './services';
import { adapters } from '../../adapters/registry';
import { createApi } from '../../api/client';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';
import { useMembership } from '../../api/memberships';
import { useAction } from '../../components';

/** Each fetch uploads `file`, so only a new file or a pull to refresh starts one. */
export function useImportPreviewQuery(kind, file) {
  return useEntityQuery({
    key: ['import-preview', kind, file.uri],
    resources: [],
    fetchData: (api) => previewImport(api, kind, file),
    isPersisted: false,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportFile(kind, file) {
  return useEntityMutation(
    (api, rowCount) => importFile(api, kind, file, rowCount),
    IMPORT_KINDS[kind].resources,
  );
}

export function useShareTemplate(kind) {
  const entityId = useMembership().entity_id;
  return (fileStem) => shareTemplate(createApi(entityId), kind, fileStem);
}

export function usePickSpreadsheetAction(onPick) {
  return useAction(async () => {
    const [file] = await adapters.pickers.pickSpreadsheet();
    if (file) onPick(file);
  });
}
