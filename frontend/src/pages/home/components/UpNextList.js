import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { DueDatePill, PillRow, Row, RowGroup, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsSmallScreen } from '../../../theme';
import { getWeekNumber, parseIsoWeek } from '../../../utils/dates';

const KINDS = {
  approval: { icon: 'file-sign', tone: 'warning', route: 'Approval' },
  invoice: { icon: 'file-document-outline', tone: 'error', route: 'Invoice' },
  task: { icon: 'checkbox-marked-circle-outline', tone: 'primary', route: 'Task' },
};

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

export function UpNextList({ items }) {
  const { t } = useTranslation();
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
        {items.length === 0 && (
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
