import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, StatStrip } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { formatFrancs } from '../../../utils/money';
import { formatFileSize } from '../../documents/formatting';

function IgnoredNotice({ textKey, names }) {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return <Notice message={t(textKey, { count: names.length, names: names.join(', ') })} />;
}

function PreviewFigures({ preview }) {
  const { t } = useTranslation();
  const hasErrors = preview.error_count > 0;
  const stats = [
    { label: t('imports.new'), value: preview.new_count, tone: 'success' },
    { label: t('imports.skipped'), value: preview.skipped_count },
    { label: t('imports.errors'), value: preview.error_count, tone: 'error' },
  ].map((stat) => ({ ...stat, tone: stat.value > 0 ? stat.tone : undefined }));
  return (
    <>
      <StatStrip stats={stats} />
      {!hasErrors && preview.first_date && (
        <Row
          isFlush
          icon="chart-line"
          title={formatFrancs(preview.sales_amount)}
          subtitle={`${formatDay(preview.first_date)} – ${formatDay(preview.last_date)}`}
        />
      )}
      {hasErrors && <Notice tone="error" message={t('errors.import_has_errors')} />}
      {!hasErrors && preview.new_count === 0 && preview.skipped_count > 0 && (
        <Notice tone="primary" message={t('imports.nothingNew')} />
      )}
      <IgnoredNotice textKey="imports.ignoredColumns" names={preview.ignored_columns} />
      <IgnoredNotice textKey="imports.ignoredSheets" names={preview.ignored_sheets} />
    </>
  );
}

/** The chosen `file`, and the figures of its `preview` once that has loaded. */
export function PreviewSummary({ file, preview }) {
  return (
    <Card>
      <Row
        isFlush
        icon="file-table-outline"
        title={file.name}
        subtitle={formatFileSize(file.size)}
      />
      {preview && <PreviewFigures preview={preview} />}
    </Card>
  );
}
