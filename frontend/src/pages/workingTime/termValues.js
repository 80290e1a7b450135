import { parseHours } from '../../utils/hours';

/** Returns the form values for the terms of a model, a preset or a contract. */
export function getTermValues({ weekly_hours, max_weekly_hours, workdays, vacation_weeks }) {
  return {
    weekly_hours: parseHours(weekly_hours),
    max_weekly_hours,
    workdays,
    vacation_weeks: String(Number(vacation_weeks)),
  };
}

/** Converts the form values of `TermFields` to the API's fields. */
export function parseTermValues({ max_weekly_hours, workdays, vacation_weeks }) {
  return { max_weekly_hours, workdays, vacation_weeks: vacation_weeks.trim().replace(',', '.') };
}
