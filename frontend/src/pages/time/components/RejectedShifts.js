import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { useMembership } from '../../../api/memberships';
import {
  ActionButton,
  ButtonRow,
  Card,
  Notice,
  OnlineButton,
  Pill,
  Row,
  TextLink,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { discardGroup, retryGroup } from '../../../offline/queue';
import { askConfirmation } from '../../../stores/feedbackStore';
import { formatDay } from '../../../utils/dateFormats';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { useQueuedShifts } from '../clockQueue';
import { formatPauses, formatTimeRange } from '../entryTexts';
import { useClockQuery } from '../hooks';
import { SendShiftButton } from './SendShiftButton';

function RejectedShiftCard({ shift }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const runningEntry = useClockQuery().data?.running_entry;
  const isInActiveEntity = membership?.entity_id === shift.entityId;

  function editShift() {
    // The server holds the entry already if it accepted the start and rejected a later event.
    const entry = runningEntry?.id === shift.id ? runningEntry : undefined;
    openRoute('TimeEntryForm', { rejectedShift: shift, entry });
  }

  async function discardShift() {
    const isConfirmed = await askConfirmation({
      title: t('clock.rejected.discardTitle'),
      message: t('clock.rejected.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardGroup(shift.id);
  }

  return (
    <Card>
      <Row
        isFlush
        icon="timer-alert-outline"
        tone="error"
        title={formatTimeRange(shift)}
        subtitle={joinParts(
          formatDay(getLocalDay(shift.start)),
          formatPauses(shift.pauses),
          !isInActiveEntity && shift.entityName,
        )}
        trailing={<Pill tone="error" label={t('clock.rejected.status')} />}
      />
      <Notice tone="error" message={getErrorMessage(shift.error)} />
      {isInActiveEntity && shift.end && <SendShiftButton shift={shift} />}
      <ButtonRow>
        <ActionButton
          variant="neutral"
          label={t('common.retry')}
          onPress={() => retryGroup(shift.id)}
        />
        {isInActiveEntity && (
          <OnlineButton variant="tonal" label={t('common.edit')} onPress={editShift} />
        )}
      </ButtonRow>
      <TextLink tone="error" label={t('common.discard')} onPress={discardShift} />
    </Card>
  );
}

/** The user's shifts that the server rejected, in any entity. */
export function RejectedShifts() {
  const shifts = useQueuedShifts().filter((shift) => shift.error);
  return shifts.map((shift) => <RejectedShiftCard key={shift.id} shift={shift} />);
}
