import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  ActionButton,
  Card,
  DetailHeader,
  HeaderButton,
  Notice,
  QueryScreen,
  Screen,
  StatStrip,
  Text,
  TextLink,
  useAction,
} from '../../components';
import { AbsenceHeading } from './components/AbsenceHeading';
import { AbsenceHistory } from './components/AbsenceHistory';
import { Certificates } from './components/Certificates';
import { EndReportButton } from './components/EndReportButton';
import { useAcknowledgeReport, useDeleteReport, useReportQuery } from './hooks';
import { getReportKind } from './kinds';
import { useIsOnline } from '../../stores/connectionStore';
import { formatDay } from '../../utils/dateFormats';
import { useMarkRecordRead } from '../notifications/hooks';

function DeleteReportLink({ report, onDeleted }) {
  const { t } = useTranslation();
  const deleteReport = useDeleteReport(onDeleted);
  const action = useAction(() => deleteReport(report.id), {
    confirmation: {
      title: t('reports.deleteTitle'),
      message: t('reports.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('reports.deleted'),
  });
  return (
    <TextLink
      tone="error"
      label={t('reports.delete')}
      isLoading={action.isRunning}
      disabled={action.isDisabled}
      onPress={action.run}
    />
  );
}

function ReportCard({ report }) {
  const { t } = useTranslation();
  const stats = [
    {
      label: t('absences.lastDay'),
      value: report.to ? formatDay(report.to) : t('reports.openEnd'),
    },
    report.unfit_pct > 0 && { label: t('reports.unfit'), value: `${report.unfit_pct}%` },
  ].filter(Boolean);
  return (
    <Card>
      <AbsenceHeading kind={getReportKind(report)} absence={report} />
      <StatStrip stats={stats} />
      {report.note ? <Text selectable>{report.note}</Text> : null}
      {report.status === 'submitted' && report.acknowledged_at && (
        <Notice message={t('reports.changedAfterAcknowledgement')} />
      )}
      {report.can_edit && !report.to && <EndReportButton report={report} />}
      {!report.can_edit && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={report.type ? t('reports.hiddenFromTrustee') : t('reports.hiddenFromManager')}
        />
      )}
    </Card>
  );
}

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useReportQuery(route.params.id);
  const isAdmin = usePermission('manage_entity');
  const isOnline = useIsOnline();
  const acknowledgeReport = useAcknowledgeReport();
  useMarkRecordRead(route.params.id);

  function renderReport(report) {
    const editButton = report.can_edit && (
      <HeaderButton
        icon="pencil-outline"
        label={t('reports.edit')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('ReportEdit', { report })}
      />
    );
    const acknowledgeButton = isAdmin && report.status === 'submitted' && (
      <ActionButton
        icon="check"
        label={t('reports.acknowledge')}
        successMessage={t('reports.acknowledged')}
        onPress={() => acknowledgeReport(report)}
      />
    );
    return (
      <Screen
        header={
          <DetailHeader
            title={report.employee.name}
            subtitle={t('reports.report')}
            actions={editButton}
          />
        }
        footer={acknowledgeButton}
        onRefresh={query.refetch}
      >
        <ReportCard report={report} />
        <Certificates report={report} />
        <AbsenceHistory
          createdAt={report.created_at}
          decision={
            report.acknowledged_at && {
              status: 'acknowledged',
              user: report.acknowledged_by,
              time: report.acknowledged_at,
            }
          }
        />
        {report.can_delete && <DeleteReportLink report={report} onDeleted={navigation.goBack} />}
      </Screen>
    );
  }

  return (
    <QueryScreen title={t('reports.report')} query={query}>
      {renderReport}
    </QueryScreen>
  );
}
