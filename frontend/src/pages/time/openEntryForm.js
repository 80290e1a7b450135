import { openRoute } from '../../navigation/navigationRef';

/** Opens the entry form for the employee of a week or month. */
export function openEntryForm(period, params) {
  openRoute('TimeEntryForm', {
    employee: period.employee,
    // An earlier entry moves the start of the balance only if no opening balance fixes it.
    balanceStartDate: period.has_opening_balance ? null : period.balance_start_date,
    ...params,
  });
}
