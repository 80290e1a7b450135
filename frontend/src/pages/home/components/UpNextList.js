import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { DueDatePill, PillRow, Row, RowGroup, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsSmallScreen } from '../../../theme';
import { getWeekNumber, parseIsoWeek } from '../../../utils/dates';
import { COUNT_KINDS, TILE_NAMES } from '../countKinds';

const KINDS = {
  approval: { icon: 'file-sign', tone: 'warning', route: 'Approval' },
  invoice: { icon: 'file-document-outline', tone: 'error', route: 'Invoice' },
  task: { icon: 'checkbox-marked-circle-outline', tone: 'primary', route: 'Task' },
};
const DECISION_COUNT_NAMES = [
  'unread_reports',
  'weeks_to_approve',
  'leave_requests_to_decide',
  'profile_changes',
];

function ReturnedWeekRow({ item }) {
  const { t } = useTranslation();
  const employeeId = useMembership().employee_id;
  return (
    <Row
      icon="arrow-u-left-top"
      tone="error"
      title={t('home.upNext.week', { number: getWeekNumber(parseIsoWeek(item.id)) })}
      subtitle={item.title}
      onPress={() => openRoute('Week', { employee_id: employeeId, week: item.id })}
    />
  );
}

function RecordRow({ item }) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const { route, ...rowProps } = KINDS[item.kind];
  const duePill = item.due && <DueDatePill day={item.due} />;
  return (
    <Row
      title={item.title}
      subtitle={t(`home.upNext.${item.kind}`, { amount: item.amount })}
      trailing={isSmallScreen ? null : duePill}
      onPress={() => openRoute(route, { id: item.id })}
      {...rowProps}
    >
      {isSmallScreen && duePill && <PillRow>{duePill}</PillRow>}
    </Row>
  );
}

function CountRow({ name, count }) {
  const { t } = useTranslation();
  const { route, filter, ...rowProps } = COUNT_KINDS[name];
  return (
    <Row
      title={t(`home.upNext.${name}`, { count })}
      subtitle={t('home.upNext.waiting', { count })}
      onPress={() => openRoute(route, { filter })}
      {...rowProps}
    />
  );
}

/** The records that wait for the user, followed by the counted decisions that have no tile. */
export function UpNextList({ home: { up_next: items, counts, first_steps: firstSteps } }) {
  const { t } = useTranslation();
  const { role } = useMembership();
  const decisionNames = DECISION_COUNT_NAMES.filter((name) => counts[name] > 0);
  const rowNames = decisionNames.filter((name) => !TILE_NAMES[role].includes(name));
  const isEmpty = items.length + rowNames.length === 0;
  // "Nothing is waiting" would contradict the tiles or the first steps.
  if (isEmpty && (decisionNames.length > 0 || firstSteps)) return null;
  return (
    <>
      <SectionHeader title={t('home.upNext.title')} />
      <RowGroup>
        {items.map((item) =>
          item.kind === 'week' ? (
            <ReturnedWeekRow key={item.id} item={item} />
          ) : (
            <RecordRow key={item.id} item={item} />
          ),
        )}
        {rowNames.map((name) => (
          <CountRow key={name} name={name} count={counts[name]} />
        ))}
        {isEmpty && (
          <Row
            icon="check"
            tone="success"
            title={t('home.upNext.emptyTitle')}
            subtitle={t('home.upNext.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
