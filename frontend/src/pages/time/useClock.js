import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { enqueueClockEvent, useRunningShift } from './clockQueue';
import { useDeleteTimeEntry, useUpdateTimeEntry, useTimeEntriesQuery } from './hooks';
import { clipPauses, findOverlappingEntry, isOverlong } from './shifts';
import { useMembership } from '../../api/memberships';
import { useAction } from '../../components';
import { showDialog, showSuccess } from '../../stores/feedbackStore';
import { countMinutes, getWeekStart, shiftDay } from '../../utils/dates';
import { useToday } from '../../utils/useToday';

/** Returns a function that cuts `entry` to `start` and `end`, or deletes it if nothing remains. */
function useShortenEntry() {
  const { t } = useTranslation();
  const updateTimeEntry = useUpdateTimeEntry();
  const deleteTimeEntry = useDeleteTimeEntry();
  return function shortenEntry(entry, { start, end }) {
    if (countMinutes(start, end) <= 0) return deleteTimeEntry(entry.id);
    const pauses = clipPauses(entry.pauses, start, end);
    return updateTimeEntry(entry.id, {
      start,
      end,
      pauses,
      reason: t('clock.overlap.reason'),
      version: entry.version,
    });
  };
}

/** The running shift, and the clock's actions with the questions that they may have to ask. */
export function useClock() {
  const { t } = useTranslation();
  const membership = useMembership();
  const shift = useRunningShift();
  const lastSunday = shiftDay(getWeekStart(useToday()), -1);
  const entries = useTimeEntriesQuery(membership.employee_id, lastSunday).data ?? [];
  const shortenEntry = useShortenEntry();
  const [isAskingForEnd, setIsAskingForEnd] = useState(false);

  async function recordEvent(action, occurredAt = new Date().toISOString()) {
    await enqueueClockEvent(membership, shift, action, occurredAt);
    if (action === 'stop') showSuccess(t('clock.stopped', { start: shift.start, end: occurredAt }));
  }

  const shortenAction = useAction(async (entry, remainder, action, occurredAt) => {
    await shortenEntry(entry, remainder);
    await recordEvent(action, occurredAt);
  });

  /** Offers to cut `entry` to `remainder` before recording the event, next to `clockOption`. */
  async function resolveOverlap({ entry, remainder, action, occurredAt, clockOption }) {
    const hasRemainder = countMinutes(remainder.start, remainder.end) > 0;
    const shortenOption = {
      label: hasRemainder
        ? t('clock.overlap.shortenEntry', remainder)
        : t('clock.overlap.deleteEntry'),
      variant: hasRemainder ? 'tonal' : 'danger',
      value: () => shortenAction.run(entry, remainder, action, occurredAt),
    };
    // Changing the entry needs the server. Offline, the event is kept and can be corrected later.
    const recordOption = {
      label: t('clock.overlap.recordAnyway'),
      variant: 'tonal',
      value: () => recordEvent(action, occurredAt),
    };
    const options = [clockOption, shortenAction.isDisabled ? recordOption : shortenOption].filter(
      Boolean,
    );
    const applyChoice = await showDialog({
      title: t('clock.overlap.title'),
      message: t('errors.time_entry_overlap', { replace: entry }),
      options,
    });
    await applyChoice?.();
  }

  function startShift() {
    const occurredAt = new Date().toISOString();
    const entry = findOverlappingEntry(entries, occurredAt, addMinutes(occurredAt, 1));
    if (!entry) return recordEvent('start', occurredAt);
    return resolveOverlap({
      entry,
      remainder: { start: entry.start, end: occurredAt },
      action: 'start',
      occurredAt,
    });
  }

  function stopShiftAt(occurredAt) {
    setIsAskingForEnd(false);
    const entry = findOverlappingEntry(entries, shift.start, occurredAt);
    if (!entry || countMinutes(shift.start, entry.start) <= 0)
      return recordEvent('stop', occurredAt);
    const clockOption = {
      label: t('clock.overlap.stopAt', { time: entry.start }),
      value: () => recordEvent('stop', entry.start),
    };
    return resolveOverlap({
      entry,
      remainder: { start: occurredAt, end: entry.end },
      action: 'stop',
      occurredAt,
      clockOption,
    });
  }

  function stopShift() {
    const now = new Date();
    return isOverlong(shift, now) ? setIsAskingForEnd(true) : stopShiftAt(now.toISOString());
  }

  return {
    shift,
    isAskingForEnd,
    cancelEndQuestion: () => setIsAskingForEnd(false),
    startShift,
    pauseShift: () => recordEvent('pause'),
    resumeShift: () => recordEvent('resume'),
    stopShift,
    stopShiftAt,
  };
}
