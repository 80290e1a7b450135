export const REPORT_TYPES = ['illness', 'accident', 'other'];
export const LEAVE_ACCOUNTS = ['vacation', 'holiday_leave'];
export const LEAVE_TYPES = [
  ...LEAVE_ACCOUNTS,
  'compensation',
  'military',
  'paid_leave',
  'unpaid_leave',
];

/** The icon and tone of each absence kind. Its label is at `absenceKinds.<kind>`. */
export const KIND_STYLES = {
  illness: { icon: 'thermometer', tone: 'error' },
  accident: { icon: 'bandage', tone: 'error' },
  other_report: { icon: 'message-text-outline', tone: 'neutral' },
  absent: { icon: 'account-off-outline', tone: 'neutral' },
  vacation: { icon: 'beach', tone: 'success' },
  holiday_leave: { icon: 'calendar-star', tone: 'primary' },
  compensation: { icon: 'scale-balance', tone: 'primary' },
  military: { icon: 'shield-outline', tone: 'primary' },
  paid_leave: { icon: 'calendar-check-outline', tone: 'primary' },
  unpaid_leave: { icon: 'calendar-minus-outline', tone: 'primary' },
};

/** `type` is null for a reader who may not know it. */
export function getReportKind({ type }) {
  return type === 'other' ? 'other_report' : (type ?? 'absent');
}
