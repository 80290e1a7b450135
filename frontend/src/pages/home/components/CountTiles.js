import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { KpiGrid, KpiTile } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

const TILES = {
  open_tasks: {
    icon: 'checkbox-marked-circle-outline',
    tone: 'primary',
    route: 'Tasks',
    filter: 'all',
  },
  pending_approvals: { icon: 'file-sign', tone: 'warning', route: 'Approvals', filter: 'pending' },
  unread_reports: { icon: 'medical-bag', tone: 'error', route: 'Reports', filter: 'reports' },
  leave_requests_to_decide: { icon: 'beach', tone: 'primary', route: 'Reports', filter: 'leave' },
  weeks_to_approve: {
    icon: 'clock-check-outline',
    tone: 'success',
    route: 'Timesheets',
    filter: 'submitted',
  },
  invoices_to_check: {
    icon: 'file-document-outline',
    tone: 'success',
    route: 'Creditors',
    filter: 'to_check',
  },
};
const TILE_NAMES = {
  admin: ['open_tasks', 'pending_approvals', 'unread_reports', 'weeks_to_approve'],
  manager: ['open_tasks', 'pending_approvals', 'leave_requests_to_decide', 'weeks_to_approve'],
  trustee: ['open_tasks', 'pending_approvals', 'invoices_to_check'],
  employee: ['open_tasks', 'pending_approvals'],
};

export function CountTiles({ counts }) {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <KpiGrid>
      {TILE_NAMES[role].map((name) => {
        const { route, filter, ...tileProps } = TILES[name];
        const count = counts[name];
        return (
          <KpiTile
            key={name}
            value={count}
            label={t(`home.counts.${name}`, { count })}
            onPress={() => openRoute(route, { filter })}
            {...tileProps}
          />
        );
      })}
    </KpiGrid>
  );
}
