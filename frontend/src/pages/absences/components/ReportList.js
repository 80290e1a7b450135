import { useTranslation } from 'react-i18next';

import { ReportRow } from './AbsenceRows';
import { UnsentReports } from './UnsentReports';
import { useMembership, usePermission } from '../../../api/memberships';
import { Button, EmptyState, ListScreen, Row, RowGroup } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { joinParts } from '../../../utils/text';
import { formatPeriod } from '../days';
import { useReportsQuery } from '../hooks';
import { getReportKind } from '../kinds';
import { useReportDraft } from '../reportDraft';
import { useUnsentReportItems } from '../reportQueue';
import { buildAbsenceSections } from '../sections';
import { useAbsenceRights } from '../useAbsenceRights';

/** The screen that lists the reports of `employee`, or without one all visible reports. */
export function ReportList({ header, filterPills, employee }) {
  const { t } = useTranslation();
  const query = useReportsQuery(employee?.id);
  const ownEmployeeId = useMembership().employee_id;
  const employeeId = employee?.id ?? ownEmployeeId;
  const draft = useReportDraft(employeeId).query.data;
  const { canFileReport } = useAbsenceRights(employeeId);
  const hasNames = usePermission('read_employees') && !employee;
  const isIncluded = (report) => !employee || report.employee_id === employee.id;
  const hasLocalReport =
    useUnsentReportItems().some(({ payload }) => isIncluded(payload.report)) || Boolean(draft);
  const isEmpty = query.data?.length === 0 && !hasLocalReport;
  const openForm = () => openRoute('ReportForm', { employee });
  const newButton = canFileReport && (
    <Button icon="plus" label={t('reports.new')} onPress={openForm} />
  );
  return (
    <ListScreen
      header={header}
      query={query}
      offlineMessage={canFileReport ? t('reports.offline') : undefined}
      buildSections={(reports) =>
        buildAbsenceSections(reports, (report) => <ReportRow report={report} hasName={hasNames} />)
      }
      listHeader={
        <>
          {filterPills}
          <UnsentReports isIncluded={isIncluded} />
          {draft && (
            <RowGroup>
              <Row
                icon="pencil-outline"
                title={t('reports.draft')}
                subtitle={joinParts(
                  t(`absenceKinds.${getReportKind(draft.values)}`),
                  formatPeriod(draft.values),
                )}
                onPress={openForm}
              />
            </RowGroup>
          )}
        </>
      }
      floatingAction={!isEmpty && newButton}
      emptyState={
        isEmpty ? (
          <EmptyState
            icon="thermometer"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          >
            {newButton}
          </EmptyState>
        ) : null
      }
    />
  );
}
