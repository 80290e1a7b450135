import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  Notice,
  Pill,
  PillRow,
  QueryScreen,
  QueryView,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { AbsenceHeading } from './components/AbsenceHeading';
import { AbsenceHistory } from './components/AbsenceHistory';
import { AbsenceTimeline } from './components/AbsenceTimeline';
import { CancelLeaveLink, LeaveDecisions } from './components/LeaveActions';
import { LeaveEffect } from './components/LeaveEffect';
import { useIsOwnRecord, useLeaveRequestQuery, useTeamAbsencesQuery } from './hooks';
import { getWeekStart, shiftDay } from '../../utils/dates';
import { useMarkRecordRead } from '../notifications/hooks';

/** The colleagues who are away in the weeks of `request`. */
function OthersAway({ request }) {
  const { t } = useTranslation();
  const range = { from: getWeekStart(request.from), to: shiftDay(getWeekStart(request.to), 6) };

  function renderAbsences(teamAbsences) {
    const items = teamAbsences.filter(({ employee }) => employee.id !== request.employee_id);
    if (items.length === 0) return <Notice tone="success" message={t('leave.nobodyElseAway')} />;
    return (
      <Card>
        <AbsenceTimeline range={range} highlightedRange={request} items={items} />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title={t('leave.othersAway')} />
      <QueryView query={useTeamAbsencesQuery(range)}>{renderAbsences}</QueryView>
    </>
  );
}

function HalfDayPills({ request }) {
  const { t } = useTranslation();
  if (request.from === request.to || !(request.is_first_day_half || request.is_last_day_half))
    return null;
  return (
    <PillRow>
      {request.is_first_day_half && (
        <Pill icon="circle-half-full" label={t('leave.firstDayHalf')} />
      )}
      {request.is_last_day_half && <Pill icon="circle-half-full" label={t('leave.lastDayHalf')} />}
    </PillRow>
  );
}

function LeaveDetail({ request, onRefresh }) {
  const { t } = useTranslation();
  const canReadTeam = usePermission('read_employees');
  const isOwnRequest = useIsOwnRecord(request.employee_id);
  useMarkRecordRead(request.id);
  const { status, comment, decided_by: user, decided_at: time } = request;
  const isActive = status === 'pending' || status === 'approved';
  return (
    <Screen
      header={<DetailHeader title={request.employee.name} subtitle={t('leave.request')} />}
      footer={request.can_decide && <LeaveDecisions request={request} />}
      onRefresh={onRefresh}
    >
      <Card>
        <AbsenceHeading kind={request.type} absence={request} />
        <HalfDayPills request={request} />
        {isActive && <LeaveEffect effect={request} />}
        {request.note ? <Text selectable>{request.note}</Text> : null}
      </Card>
      {canReadTeam && isActive && <OthersAway request={request} />}
      <AbsenceHistory
        createdAt={request.created_at}
        decision={time && { status, user, time, comment }}
      />
      {request.can_cancel && (isOwnRequest || !request.can_decide) && (
        <CancelLeaveLink request={request} />
      )}
    </Screen>
  );
}

export function LeaveScreen({ route }) {
  const { t } = useTranslation();
  const query = useLeaveRequestQuery(route.params.id);
  return (
    <QueryScreen title={t('leave.request')} query={query}>
      {(request) => <LeaveDetail request={request} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
