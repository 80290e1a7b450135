import { addBusinessDays } from 'date-fns/addBusinessDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getToday } from '../../utils/dates';

export function getNextWeekday() {
  return formatISO(addBusinessDays(parseISO(getToday()), 1), { representation: 'date' });
}
