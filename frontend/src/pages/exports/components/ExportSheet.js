import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BottomSheet,
  Notice,
  ProgressBar,
  QueryView,
  Row,
  Text,
} from '../../../components';
import { useUser } from '../../../stores/sessionStore';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { formatFileSize } from '../../documents/formatting';
import { EXPORT_KINDS } from '../exportKinds';
import { formatExportTitle, isInProgress } from '../formatting';
import { useExportQuery } from '../hooks';
import { mailExportLink, shareExportFile } from '../services';

// A download passes through the phone's memory.
const MAX_SHARE_BYTES = 50 * 1024 * 1024;

function ExportProgress({ exportRecord }) {
  const { t } = useTranslation();
  const { kind, status, progress_pct: percent } = exportRecord;
  return (
    <>
      <Row
        isFlush
        icon={EXPORT_KINDS[kind].icon}
        title={formatExportTitle(exportRecord)}
        subtitle={status === 'pending' ? t('exports.queued') : t('exports.progress', { percent })}
      />
      <ProgressBar fraction={percent / 100} />
      <Text variant="caption" tone="neutral">
        {t(kind === 'personal_data' ? 'exports.waitHint' : 'exports.backgroundHint')}
      </Text>
    </>
  );
}

function ExportFailure({ exportRecord, onRetry }) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        isFlush
        icon={EXPORT_KINDS[exportRecord.kind].icon}
        tone="neutral"
        title={formatExportTitle(exportRecord)}
      />
      <Notice tone="error" message={t('exports.failureMessage')} />
      {onRetry && <ActionButton icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}

function ExportDelivery({ exportRecord }) {
  const { t } = useTranslation();
  const email = useUser()?.email;
  const [isMailed, setIsMailed] = useState(false);
  const canShare = exportRecord.size_bytes <= MAX_SHARE_BYTES;
  const expiryDay = formatDay(getLocalDay(exportRecord.expires_at));

  async function mailLink() {
    await mailExportLink(exportRecord.id);
    setIsMailed(true);
  }

  return (
    <>
      <Row
        isFlush
        icon="check"
        tone="success"
        title={formatExportTitle(exportRecord)}
        subtitle={joinParts(
          formatFileSize(exportRecord.size_bytes),
          t('exports.availableUntil', { day: expiryDay }),
        )}
      />
      {exportRecord.kind === 'payments' && (
        <Notice tone="primary" message={t('exports.payments.nextStep')} />
      )}
      {canShare ? (
        <ActionButton
          icon="export-variant"
          label={t('exports.share')}
          onPress={() => shareExportFile(exportRecord)}
        />
      ) : (
        <Notice tone="neutral" message={t('exports.tooLargeToShare')} />
      )}
      {isMailed ? (
        <Notice tone="success" message={t('exports.mailed', { email })} />
      ) : (
        <ActionButton
          variant={canShare ? 'tonal' : 'primary'}
          icon="email-outline"
          label={t('exports.mail')}
          onPress={mailLink}
        />
      )}
      <Text variant="caption" tone="neutral" align="center">
        {t('exports.mailHint')}
      </Text>
    </>
  );
}

function ExportState({ exportRecord, onRetry }) {
  if (isInProgress(exportRecord)) return <ExportProgress exportRecord={exportRecord} />;
  if (exportRecord.status === 'failed') {
    return <ExportFailure exportRecord={exportRecord} onRetry={onRetry} />;
  }
  return <ExportDelivery exportRecord={exportRecord} />;
}

/** Shows the progress of the export with `id`, and then offers to share or mail it. */
export function ExportSheet({ id, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const query = useExportQuery(id);
  const title = query.data ? t(`exports.statuses.${query.data.status}`) : t('exports.sheetTitle');
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <QueryView query={query}>
        {(exportRecord) => <ExportState exportRecord={exportRecord} onRetry={onRetry} />}
      </QueryView>
    </BottomSheet>
  );
}
