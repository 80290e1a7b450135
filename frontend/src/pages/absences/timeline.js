import { t } from 'i18next';

import { formatPeriod } from './days';
import { LEAVE_TYPES } from './kinds';
import { countDays } from '../../utils/dates';
import { joinParts } from '../../utils/text';

/** Returns the `left` and `width` of the part of `period` that lies within `range`. */
export function getBarPosition(period, range) {
  const dayCount = countDays(range.from, range.to) + 1;
  const clampIndex = (index) => Math.min(Math.max(index, 0), dayCount);
  const startIndex = clampIndex(countDays(range.from, period.from));
  const endIndex = clampIndex(countDays(range.from, period.to) + 1);
  return {
    left: `${(100 * startIndex) / dayCount}%`,
    width: `${(100 * (endIndex - startIndex)) / dayCount}%`,
  };
}

/** Joins what the server splits: the half days of leave, and the past and future of an open report. */
function joinPeriods(periods) {
  const absences = [];
  for (const { kind, from, to, is_tentative: isTentative } of periods) {
    const isPending = isTentative && LEAVE_TYPES.includes(kind);
    const absence = { kind, from, to: isTentative && !isPending ? null : to, isPending };
    const previous = absences.at(-1);
    const isAdjacent = previous?.to && countDays(previous.to, from) === 1;
    if (isAdjacent && previous.kind === kind && previous.isPending === isPending)
      previous.to = absence.to;
    else absences.push(absence);
  }
  return absences;
}

/** Returns one line of text for each absence in `periods`. */
export function describePeriods(periods) {
  return joinPeriods(periods).map((absence) =>
    joinParts(
      t(`absenceKinds.${absence.kind}`),
      formatPeriod(absence),
      absence.isPending && t('absences.statuses.pending'),
    ),
  );
}
