import { useTranslation } from 'react-i18next';

import { StatusPill } from './StatusPill';
import { getErrorMessage } from '../../../api/errorMessages';
import { useMembership } from '../../../api/memberships';
import {
  ActionButton,
  Button,
  ButtonRow,
  Card,
  Notice,
  Pill,
  PillRow,
  Row,
  Text,
  useAction,
} from '../../../components';
import { discardGroup, retryGroup } from '../../../offline/queue';
import { useQueueItems } from '../../../offline/queueStore';
import { joinParts } from '../../../utils/text';
import { formatPeriod } from '../days';
import { getReportKind } from '../kinds';
import { useUnsentReportItems } from '../reportQueue';

function Rejection({ item }) {
  const { t } = useTranslation();
  const discardAction = useAction(() => discardGroup(item.groupId), {
    confirmation: {
      title: t('reports.discardUnsentTitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    },
  });
  return (
    <>
      <Notice tone="error" message={getErrorMessage(item.error)} />
      <ButtonRow>
        <Button variant="danger" label={t('common.discard')} onPress={discardAction.run} />
        <ActionButton
          variant="tonal"
          label={t('common.retry')}
          onPress={() => retryGroup(item.groupId)}
        />
      </ButtonRow>
    </>
  );
}

function UnsentCard({ item }) {
  const { t } = useTranslation();
  const isInActiveEntity = useMembership()?.entity_id === item.entityId;
  const { report, file } = item.payload;
  const hasCertificate = useQueueItems('report').some(
    ({ groupId, payload }) => groupId === item.groupId && payload.file,
  );
  return (
    <Card>
      <Row
        isFlush
        icon={item.error ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        tone={item.error ? 'error' : 'warning'}
        title={file ? t('reports.certificates.title') : t(`absenceKinds.${getReportKind(report)}`)}
        subtitle={joinParts(file?.name, formatPeriod(report), !isInActiveEntity && item.entityName)}
      >
        <PillRow>
          <StatusPill status={item.error ? 'rejected' : 'unsent'} />
          {!file && hasCertificate && (
            <Pill icon="paperclip" label={t('reports.certificates.short')} />
          )}
        </PillRow>
      </Row>
      {!file && report.note ? <Text selectable>{report.note}</Text> : null}
      {item.error && <Rejection item={item} />}
    </Card>
  );
}

/** The user's waiting and rejected reports and certificates. `isIncluded(report)` narrows them. */
export function UnsentReports({ isIncluded = () => true }) {
  return useUnsentReportItems()
    .filter((item) => isIncluded(item.payload.report))
    .map((item) => <UnsentCard key={item.id} item={item} />);
}
