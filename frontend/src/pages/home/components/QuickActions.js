import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMembership } from '../../../api/memberships';
import { Card, Icon, Text, Touchable } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';

const MAX_ACTION_COUNT = 3;
const ACTIONS = [
  {
    name: 'scanReceipt',
    icon: 'camera-outline',
    permission: 'use_cash_book',
    route: 'CashEntryForm',
    params: { source: 'camera' },
  },
  { name: 'enterRevenue', icon: 'cash-register', permission: 'write_revenue', route: 'RevenueDay' },
  {
    name: 'reportSick',
    icon: 'thermometer',
    permission: 'track_time',
    route: 'ReportForm',
    params: { type: 'illness' },
    worksOffline: true,
  },
  { name: 'requestLeave', icon: 'beach', permission: 'track_time', route: 'LeaveForm', params: {} },
  {
    name: 'createTask',
    icon: 'playlist-plus',
    permission: 'read_all_tasks',
    route: 'TaskForm',
    params: {},
  },
  {
    name: 'requestApproval',
    icon: 'file-sign',
    permission: 'raise_approvals',
    route: 'ApprovalForm',
    params: {},
  },
];

export function QuickActions() {
  const { t } = useTranslation();
  const { permissions } = useMembership();
  const isOnline = useIsOnline();
  const actions = ACTIONS.filter(({ permission }) => permissions.includes(permission)).slice(
    0,
    MAX_ACTION_COUNT,
  );
  return (
    <Card style={styles.card}>
      {actions.map(({ name, icon, route, params, worksOffline }) => (
        <Touchable
          key={name}
          aria-label={t(`home.actions.${name}`)}
          disabled={!isOnline && !worksOffline}
          style={styles.action}
          onPress={() => openRoute(route, params)}
        >
          <Icon name={icon} tone="primary" size={24} />
          <Text variant="pill" align="center">
            {t(`home.actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 4 },
  action: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 10 },
});
