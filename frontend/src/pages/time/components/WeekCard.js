import { useTranslation } from 'react-i18next';

import { ActionButton, Card, PillRow, Text } from '../../../components';
import { joinParts } from '../../../utils/text';
import { useSubmitWeek } from '../hooks';
import { listSupplements } from '../supplements';
import { CreditPills } from './CreditPills';
import { OutdatedWeekNotice } from './OutdatedWeekNotice';
import { WeekBars } from './WeekBars';
import { WeekStats } from './WeekStats';
import { WeekStatusNotice } from './WeekStatus';
import { WeekSwitcher } from './WeekSwitcher';
import { WeekWarnings } from './WeekWarnings';

function WeekSummary({ week, hasPendingShifts }) {
  const { t } = useTranslation();
  const submitWeek = useSubmitWeek();
  const isComplete = !hasPendingShifts && week.entries.every((entry) => entry.end);
  const hasContent =
    week.entries.length > 0 || week.credits.length > 0 || week.status === 'returned';
  const footnote = joinParts(
    ...listSupplements(week).map(({ label, value, minutes }) => minutes > 0 && `${label} ${value}`),
    week.pay_type === 'monthly' &&
      week.balance_start_date &&
      t('weeks.balanceSince', { date: week.balance_start_date }),
  );
  return (
    <>
      <WeekBars days={week.days} />
      <WeekStats week={week} />
      {week.credits.length > 0 && (
        <PillRow>
          {week.credited_minutes > 0 && (
            <Text variant="small" tone="neutral">
              {t('weeks.credited')}
            </Text>
          )}
          <CreditPills credits={week.credits} />
        </PillRow>
      )}
      {footnote ? (
        <Text variant="small" tone="neutral">
          {footnote}
        </Text>
      ) : null}
      <WeekWarnings warnings={week.warnings} />
      <WeekStatusNotice week={week} />
      <OutdatedWeekNotice week={week} />
      {week.can_submit && isComplete && hasContent && (
        <ActionButton
          variant="tonal"
          icon="send-outline"
          label={t('weeks.submit')}
          successMessage={t('weeks.submitted')}
          onPress={() => submitWeek(week.id)}
        />
      )}
    </>
  );
}

/** The week switcher, with the summary of `week` once that is loaded. */
export function WeekCard({ isoWeek, week, hasPendingShifts = false, onWeekChange }) {
  return (
    <Card>
      <WeekSwitcher isoWeek={isoWeek} onChange={onWeekChange} />
      {week && <WeekSummary week={week} hasPendingShifts={hasPendingShifts} />}
    </Card>
  );
}
