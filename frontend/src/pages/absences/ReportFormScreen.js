import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import { FormScreen, Notice, QueryScreen } from '../../components';
import { CertificateField } from './components/CertificateField';
import { parseReportValues, ReportFields } from './components/ReportFields';
import { useReportsQuery } from './hooks';
import { useReportDraft } from './reportDraft';
import { enqueueReport } from './reportQueue';
import { openRoute } from '../../navigation/navigationRef';
import { useConnectionStore } from '../../stores/connectionStore';
import { askConfirmation } from '../../stores/feedbackStore';
import { getToday } from '../../utils/dates';
import { useClientId } from '../../utils/useClientId';

/** Points to an open report, so that the second day of an illness is not reported again. */
function OpenReportNotice({ employeeId }) {
  const { t } = useTranslation();
  const report = useReportsQuery(employeeId).data?.find(({ to, type }) => !to && type !== 'other');
  if (!report) return null;
  return (
    <Notice
      message={t('reports.openReportExists', { date: report.from })}
      action={{ label: t('reports.show'), onPress: () => openRoute('Report', { id: report.id }) }}
    />
  );
}

/** With a connection, `onSent` replaces going back. Without one, its screen might not load. */
function ReportForm({ type, employee, draft, onSent }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const id = useClientId();
  const isConnected = useConnectionStore((state) => state.isOnline && state.isServerReachable);
  const [restoredDraft, setRestoredDraft] = useState(draft.query.data);
  const emptyValues = {
    type,
    from: getToday(),
    to: null,
    unfit_pct: '100',
    note: '',
    certificate: null,
  };
  const form = useForm({ defaultValues: restoredDraft?.values ?? emptyValues });

  const saveChangedValues = useEffectEvent(({ type: eventType, values }) => {
    if (eventType === 'change') draft.saveDraft({ ...values });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (event) => saveChangedValues(event),
      }),
    [form],
  );

  async function discardDraft() {
    const isConfirmed = await askConfirmation({
      title: t('reports.discardDraftTitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(emptyValues);
    setRestoredDraft(null);
    await draft.discardDraft();
  }

  async function sendReport(values) {
    const report = { id, employee_id: employee.id, ...parseReportValues(values) };
    await enqueueReport(membership, report, values.certificate);
    await draft.removeSentDraft();
  }

  return (
    <FormScreen
      form={form}
      title={t('reports.new')}
      subtitle={employee.name ?? membership.entity.name}
      submitLabel={t('reports.send')}
      successMessage={isConnected ? t('reports.sending') : t('reports.queued')}
      offlineMessage={t('reports.offline')}
      canSubmitOffline
      shouldConfirmDiscard={false}
      onSubmit={sendReport}
      onSaved={isConnected ? onSent : undefined}
    >
      {restoredDraft && (
        <Notice
          tone="primary"
          icon="pencil-outline"
          message={t('reports.draftFrom', { time: restoredDraft.saved_at })}
          action={{ label: t('common.discard'), onPress: discardDraft }}
        />
      )}
      <OpenReportNotice employeeId={employee.id} />
      <ReportFields>
        <CertificateField />
      </ReportFields>
    </FormScreen>
  );
}

/** Files a report for the user, or for `route.params.employee`. */
export function ReportFormScreen({ route }) {
  const { t } = useTranslation();
  const ownEmployee = { id: useMembership().employee_id };
  const { type = 'illness', employee = ownEmployee } = route.params ?? {};
  const draft = useReportDraft(employee.id);
  // The list shows whether the report has arrived or is still waiting.
  const openReports = () => openRoute('Reports', { filter: 'reports' });
  return (
    <QueryScreen title={t('reports.new')} query={draft.query}>
      {() => (
        <ReportForm
          type={type}
          employee={employee}
          draft={draft}
          onSent={employee === ownEmployee ? openReports : undefined}
        />
      )}
    </QueryScreen>
  );
}
