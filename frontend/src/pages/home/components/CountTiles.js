import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { KpiGrid, KpiTile } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { COUNT_KINDS, TILE_NAMES } from '../countKinds';

export function CountTiles({ counts }) {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <KpiGrid>
      {TILE_NAMES[role].map((name) => {
        const { route, filter, ...tileProps } = COUNT_KINDS[name];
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
