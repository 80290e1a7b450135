import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { KpiGrid, KpiTile } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

const TILES = [
  { count: 'open_tasks', icon: 'checkbox-marked-circle-outline', tone: 'primary' },
  { count: 'pending_approvals', icon: 'file-sign', tone: 'warning' },
  { count: 'unread_reports', icon: 'medical-bag', tone: 'error', permission: 'manage_entity' },
  {
    count: 'weeks_to_approve',
    icon: 'clock-check-outline',
    tone: 'success',
    permission: 'approve_time',
    route: 'Timesheets',
  },
];

export function CountTiles({ counts }) {
  const { t } = useTranslation();
  const { permissions } = useMembership();
  const tiles = TILES.filter(({ permission }) => !permission || permissions.includes(permission));
  return (
    <KpiGrid>
      {tiles.map(({ count: name, icon, tone, route }) => {
        const count = counts[name] ?? 0;
        return (
          <KpiTile
            key={name}
            value={count}
            label={t(`home.counts.${name}`, { count })}
            icon={icon}
            tone={tone}
            onPress={route && (() => openRoute(route))}
          />
        );
      })}
    </KpiGrid>
  );
}
