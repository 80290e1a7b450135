import { t } from 'i18next';

import { getToday } from '../../utils/dates';

function getSectionKey({ status, to }) {
  if (status === 'submitted' || status === 'pending') return status;
  if (status === 'rejected' || status === 'cancelled') return 'inactive';
  return to && to < getToday() ? 'past' : 'current';
}

/** Groups reports or leave requests for a `ListScreen`: waiting, current, past and inactive. */
export function buildAbsenceSections(absences, renderItem) {
  return ['submitted', 'pending', 'current', 'past', 'inactive'].map((key) => {
    const items = absences.filter((absence) => getSectionKey(absence) === key);
    // The server lists the latest start first. What lies ahead reads better in calendar order.
    const isInCalendarOrder = key === 'pending' || key === 'current';
    return {
      key,
      header: { title: t(`absences.sections.${key}`) },
      items: isInCalendarOrder ? items.reverse() : items,
      renderItem,
    };
  });
}
