import { useTranslation } from 'react-i18next';

import { StatusPill } from './StatusPill';
import { Pill, PillRow, Row } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { joinParts } from '../../../utils/text';
import { formatDayCount, formatPeriod } from '../days';
import { getReportKind, KIND_STYLES } from '../kinds';

/** `hasName` leads with the employee, for a list of several. `children` are further pills. */
function AbsenceRow({ absence, kind, routeName, hasName, children }) {
  const { t } = useTranslation();
  const kindLabel = t(`absenceKinds.${kind}`);
  return (
    <Row
      {...KIND_STYLES[kind]}
      title={hasName ? absence.employee.name : kindLabel}
      subtitle={joinParts(hasName && kindLabel, formatPeriod(absence))}
      onPress={() => openRoute(routeName, { id: absence.id })}
    >
      <PillRow>
        <StatusPill status={absence.status} />
        {children}
      </PillRow>
    </Row>
  );
}

export function ReportRow({ report, hasName }) {
  const { t } = useTranslation();
  const isPartlyUnfit = report.unfit_pct > 0 && report.unfit_pct < 100;
  return (
    <AbsenceRow absence={report} kind={getReportKind(report)} routeName="Report" hasName={hasName}>
      {isPartlyUnfit && <Pill label={`${report.unfit_pct}%`} />}
      {report.attachment_id && <Pill icon="paperclip" label={t('reports.certificates.short')} />}
    </AbsenceRow>
  );
}

export function LeaveRow({ request, hasName }) {
  return (
    <AbsenceRow absence={request} kind={request.type} routeName="Leave" hasName={hasName}>
      <Pill label={formatDayCount(request.day_count)} />
    </AbsenceRow>
  );
}
