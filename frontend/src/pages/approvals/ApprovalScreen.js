import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  Notice,
  QueryScreen,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  TextLink,
} from '../../components';
import { ApprovalDecisions } from './components/ApprovalDecisions';
import { ApprovalMenu } from './components/ApprovalMenu';
import { ApprovalStatusPill } from './components/ApprovalStatusPill';
import { ApprovalSteps } from './components/ApprovalSteps';
import { VerificationRow } from './components/VerificationRow';
import { useApprovalHistoryQuery, useApprovalQuery, useExportHistory } from './hooks';
import { openRoute } from '../../navigation/navigationRef';
import { getLocalDay } from '../../utils/dates';
import { CommentThread } from '../comments/components/CommentThread';
import { DocumentRow } from '../documents/components/DocumentRow';
import { useMarkRecordRead } from '../notifications/hooks';

const CLOSED_TONES = { approved: 'success', rejected: 'error', withdrawn: 'warning' };

function ClosedNotice({ approval }) {
  const { t } = useTranslation();
  const { status, closed_at: closedAt } = approval;
  const canRepeat = usePermission('raise_approvals') && status !== 'approved';
  const action = {
    label: t('approvals.create'),
    onPress: () => openRoute('ApprovalForm', { template: approval }),
  };
  return (
    <Notice
      tone={CLOSED_TONES[status]}
      icon="lock-outline"
      message={t(`approvals.closed.${status}`, { date: getLocalDay(closedAt) })}
      action={canRepeat && action}
    />
  );
}

function ApprovalDetails({ approval, onRefresh }) {
  const { t } = useTranslation();
  const { id, requester, documents } = approval;
  const historyQuery = useApprovalHistoryQuery(id);
  const exportAction = useExportHistory(id);
  useMarkRecordRead(id);
  return (
    <Screen
      header={
        <DetailHeader
          title={approval.title}
          subtitle={t('approvals.origin', {
            name: requester.name,
            date: getLocalDay(approval.created_at),
          })}
          actions={approval.can_withdraw && <ApprovalMenu approval={approval} />}
        />
      }
      footer={approval.can_decide && <ApprovalDecisions approval={approval} />}
      onRefresh={() => Promise.all([onRefresh(), historyQuery.refetch()])}
    >
      {approval.closed_at && <ClosedNotice approval={approval} />}
      {approval.description ? (
        <Card>
          <Text selectable>{approval.description}</Text>
        </Card>
      ) : null}
      {documents.length > 0 && (
        <RowGroup>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      )}
      <SectionHeader
        title={t('approvals.approvers')}
        trailing={<ApprovalStatusPill approval={approval} />}
      />
      <ApprovalSteps approval={approval} />
      <SectionHeader
        title={t('approvals.history')}
        trailing={
          <TextLink
            label={t('common.exportPdf')}
            isLoading={exportAction.isRunning}
            disabled={exportAction.isDisabled}
            onPress={exportAction.run}
          />
        }
      />
      <RowGroup>
        <VerificationRow
          historyQuery={historyQuery}
          onPress={() => openRoute('ApprovalHistory', { id })}
        />
      </RowGroup>
      <CommentThread parentPath={`/approvals/${id}`} resource="approvals" />
    </Screen>
  );
}

export function ApprovalScreen({ route }) {
  const { t } = useTranslation();
  const approvalQuery = useApprovalQuery(route.params.id);
  return (
    <QueryScreen title={t('menu.Approvals')} query={approvalQuery}>
      {(approval) => <ApprovalDetails approval={approval} onRefresh={approvalQuery.refetch} />}
    </QueryScreen>
  );
}
