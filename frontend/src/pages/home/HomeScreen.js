import { useTranslation } from 'react-i18next';

import { CountTiles } from './components/CountTiles';
import { FirstSteps } from './components/FirstSteps';
import { HomeHeader } from './components/HomeHeader';
import { QuickActions } from './components/QuickActions';
import { UpNextList } from './components/UpNextList';
import { useHomeQuery } from './hooks';
import { usePermission } from '../../api/memberships';
import { QueryView, Screen } from '../../components';
import { UnsentReports } from '../absences/components/UnsentReports';
import { CompactClockCard } from '../time/components/ClockCard';
import { LeaverClockNotices } from '../time/components/LeaverClockNotices';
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
      <LeaverClockNotices />
      <UnsentReports />
      <QuickActions />
      <QueryView query={homeQuery}>
        {(home) => (
          <>
            {home.first_steps && <FirstSteps steps={home.first_steps} />}
            <CountTiles counts={home.counts} />
            <UpNextList home={home} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
