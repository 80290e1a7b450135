import { useTranslation } from 'react-i18next';

import { usePermission } from '../../api/memberships';
import { QueryView, Screen } from '../../components';
import { CountTiles } from './components/CountTiles';
import { HomeHeader } from './components/HomeHeader';
import { useHomeQuery } from './hooks';
import { CompactClockCard } from '../time/components/ClockCard';
import { RejectedShifts } from '../time/components/RejectedShifts';

export function HomeScreen() {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const canTrackTime = usePermission('track_time');
  return (
    <Screen
      hasOverlap
      header={<HomeHeader />}
      offlineMessage={canTrackTime ? t('clock.offlineBanner') : undefined}
      onRefresh={homeQuery.refetch}
    >
      {canTrackTime && <CompactClockCard />}
      <RejectedShifts />
      <QueryView query={homeQuery}>{({ counts }) => <CountTiles counts={counts} />}</QueryView>
    </Screen>
  );
}
