import { useTranslation } from 'react-i18next';

import { FileErrorState } from './components/FileErrorState';
import { CellErrorRow } from './components/ImportRows';
import { PreviewSummary } from './components/PreviewSummary';
import { useImportFile, useImportPreviewQuery, usePickSpreadsheetAction } from './hooks';
import { IMPORT_KINDS } from './importKinds';
import {
  ActionButton,
  DetailHeader,
  EmptyState,
  ListScreen,
  OnlineButton,
  Screen,
} from '../../components';
import { openRoute } from '../../navigation/navigationRef';
import { showSuccess } from '../../stores/feedbackStore';

function buildPreviewSections(t, kind, preview) {
  const { RowComponent } = IMPORT_KINDS[kind];
  const renderRow = (row) => <RowComponent row={row} />;
  const renderError = (error) => <CellErrorRow error={error} />;

  function buildSection(key, items, totalCount, renderItem) {
    const caption =
      items.length < totalCount &&
      t('imports.listedCount', { listed: items.length, total: totalCount });
    return {
      key,
      header: { title: t(`imports.${key}`), caption },
      items: items.map((item, index) => ({ ...item, id: index })),
      renderItem,
    };
  }

  return [
    buildSection('errors', preview.errors, preview.error_count, renderError),
    buildSection('new', preview.new_rows, preview.new_count, renderRow),
    buildSection('skipped', preview.skipped_rows, preview.skipped_count, renderRow),
  ];
}

function ImportButton({ kind, file, rowCount, onImported }) {
  const { t } = useTranslation();
  const importFile = useImportFile(kind, file);

  async function runImport() {
    const result = await importFile(rowCount);
    showSuccess(
      result.new_count > 0
        ? t(`imports.${kind}.success`, { count: result.new_count })
        : t('imports.nothingNew'),
    );
    onImported();
  }

  return (
    <ActionButton
      label={t(`imports.${kind}.submit`, { count: rowCount })}
      confirmation={{
        title: t('imports.confirmationTitle'),
        message: t(`imports.${kind}.confirmation`),
        confirmLabel: t('imports.confirm'),
      }}
      onPress={runImport}
    />
  );
}

export function ImportPreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, file } = route.params;
  const previewQuery = useImportPreviewQuery(kind, file);
  const pickAction = usePickSpreadsheetAction((newFile) => navigation.setParams({ file: newFile }));
  const { data: preview, error } = previewQuery;
  const canImport = preview?.error_count === 0 && preview.new_count > 0;
  const title = t('imports.previewTitle');
  const pickButton = (
    <OnlineButton label={t('imports.chooseAnotherFile')} onPress={pickAction.run} />
  );

  function openModule() {
    // The user may have moved on during a long import.
    if (navigation.isFocused()) openRoute(IMPORT_KINDS[kind].moduleRoute);
  }

  if (error && !error.isTransient) {
    return (
      <Screen header={<DetailHeader title={title} subtitle={file.name} />} footer={pickButton}>
        <FileErrorState error={error} />
      </Screen>
    );
  }
  return (
    <ListScreen
      hasOverlap
      header={<DetailHeader title={title} subtitle={t('imports.previewSubtitle')} />}
      query={previewQuery}
      listHeader={<PreviewSummary file={file} preview={preview} />}
      buildSections={() => buildPreviewSections(t, kind, preview)}
      emptyState={
        <EmptyState
          icon="table-off"
          title={t('imports.emptyTitle')}
          message={t('imports.emptyMessage')}
        />
      }
      footer={
        canImport ? (
          <ImportButton
            kind={kind}
            file={file}
            rowCount={preview.new_count}
            onImported={openModule}
          />
        ) : (
          !previewQuery.isLoading && pickButton
        )
      }
    />
  );
}
