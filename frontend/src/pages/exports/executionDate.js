import { addBusinessDays, formatISO, parseISO } from 'date-fns';

import { getToday } from '../../utils/dates';

export function getNextWeekday() {
  return formatISO(addBusinessDays(parseISO(getToday()), 1), { representation: 'date' });
}
