import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from './ExportSheet';
import { EmptyState, Pill, PillRow, Row, RowGroup } from '../../../components';
import { formatTimestamp } from '../../../utils/dateFormats';
import { joinParts } from '../../../utils/text';
import { formatFileSize } from '../../documents/formatting';
import { EXPORT_KINDS } from '../exportKinds';
import { formatExportTitle } from '../formatting';

function RecentExportRow({ exportRecord, onPress }) {
  const { t } = useTranslation();
  const { kind, status, created_at: createdAt, size_bytes: sizeBytes } = exportRecord;
  return (
    <Row
      icon={EXPORT_KINDS[kind].icon}
      tone="neutral"
      title={formatExportTitle(exportRecord)}
      subtitle={joinParts(formatTimestamp(createdAt), sizeBytes && formatFileSize(sizeBytes))}
      onPress={onPress}
    >
      {status !== 'done' && (
        <PillRow>
          <Pill
            tone={status === 'failed' ? 'error' : 'primary'}
            label={t(`exports.statuses.${status}`)}
          />
        </PillRow>
      )}
    </Row>
  );
}

export function RecentExports({ exportRecords }) {
  const { t } = useTranslation();
  const [openExportId, setOpenExportId] = useState(null);
  if (exportRecords.length === 0) {
    return (
      <EmptyState
        icon="export-variant"
        title={t('exports.emptyTitle')}
        message={t('exports.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {exportRecords.map((exportRecord) => (
          <RecentExportRow
            key={exportRecord.id}
            exportRecord={exportRecord}
            onPress={() => setOpenExportId(exportRecord.id)}
          />
        ))}
      </RowGroup>
      {openExportId && <ExportSheet id={openExportId} onDismiss={() => setOpenExportId(null)} />}
    </>
  );
}
