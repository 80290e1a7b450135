import { useTranslation } from 'react-i18next';

import { CountTiles } from './components/CountTiles';
import { FirstSteps } from './components/FirstSteps';
import { HomeHeader } from './components/HomeHeader';
import { QuickActions } from './components/QuickActions';
import { UpNextList } from './components/UpNextList';
import { useHomeQuery } from './hooks';
import { usePermission } from '../../api/memberships';
import { QueryView, Screen } from '../../components';
import { useHasOfflineBanner } from '../../components/feedback/OfflineBanner';
import { UnsentReports } from '../absences/components/UnsentReports';
import { usePendingShifts } from '../time/clockQueue';
import { CompactClockCard } from '../time/components/ClockCard';
import { LeaverClockNotices } from '../time/components/LeaverClockNotices';
import { PendingShifts } from '../time/components/PendingShifts';
import { RejectedShifts } from '../time/components/RejectedShifts';

/** Finished shifts that cannot be sent. With a connection they would only flash by. */
function OfflineShifts() {
  const shifts = usePendingShifts().filter((shift) => shift.end);
  return useHasOfflineBanner() && <PendingShifts shifts={shifts} />;
}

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
      <OfflineShifts />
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
