import { useTranslation } from 'react-i18next';

import { LeaveRow, ReportRow } from './AbsenceRows';
import { LeaveSummary } from './LeaveSummary';
import { UnsentReports } from './UnsentReports';
import { Card, QueryView, Row, RowGroup, SectionHeader, Text, TextLink } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useLeaveRequestsQuery, useReportsQuery } from '../hooks';
import { KIND_STYLES } from '../kinds';
import { useAbsenceRights } from '../useAbsenceRights';

const MAX_ROW_COUNT = 3;

/** The first rows of the `reports` or `leave` list. `formRoute` is false without the right to add. */
function AbsencePreview({ employee, filter, query, formRoute, renderRow, children }) {
  const { t } = useTranslation();

  function renderAbsences(absences) {
    if (absences.length === 0) {
      return (
        <Card>
          <Text tone="neutral">{t(`${filter}.emptyTitle`)}</Text>
        </Card>
      );
    }
    return (
      <RowGroup>
        {absences.slice(0, MAX_ROW_COUNT).map(renderRow)}
        {absences.length > MAX_ROW_COUNT && (
          <Row
            title={t('common.seeAll')}
            onPress={() => openRoute('EmployeeAbsences', { employee, filter })}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader
        title={t(`${filter}.title`)}
        trailing={
          formRoute && (
            <TextLink
              icon="plus"
              label={t(`${filter}.new`)}
              onPress={() => openRoute(formRoute, { employee })}
            />
          )
        }
      />
      {children}
      <QueryView query={query}>{renderAbsences}</QueryView>
    </>
  );
}

/** An employee's leave balance, leave requests and reports, as children of a `Screen`. */
export function EmployeeAbsencesSection({ employee: { id, name } }) {
  const { t } = useTranslation();
  const employee = { id, name };
  const { canFileReport, canRequestLeave } = useAbsenceRights(id);
  const balanceLink = (
    <RowGroup>
      <Row
        {...KIND_STYLES.vacation}
        title={t('leave.balance')}
        onPress={() => openRoute('LeaveBalance', { employee })}
      />
    </RowGroup>
  );
  return (
    <>
      <AbsencePreview
        employee={employee}
        filter="leave"
        query={useLeaveRequestsQuery(id)}
        formRoute={canRequestLeave && 'LeaveForm'}
        renderRow={(request) => <LeaveRow key={request.id} request={request} />}
      >
        <LeaveSummary employee={employee} fallback={balanceLink} />
      </AbsencePreview>
      <AbsencePreview
        employee={employee}
        filter="reports"
        query={useReportsQuery(id)}
        formRoute={canFileReport && 'ReportForm'}
        renderRow={(report) => <ReportRow key={report.id} report={report} />}
      >
        <UnsentReports isIncluded={(report) => report.employee_id === id} />
      </AbsencePreview>
    </>
  );
}
