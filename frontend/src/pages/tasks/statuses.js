/** The icon and tone of each status, in the order of the board's columns. */
export const STATUS_APPEARANCES = {
  open: { icon: 'circle-outline', tone: 'neutral' },
  in_progress: { icon: 'circle-slice-4', tone: 'primary' },
  waiting: { icon: 'pause-circle-outline', tone: 'warning' },
  done: { icon: 'check-circle', tone: 'success' },
};

export const STATUSES = Object.keys(STATUS_APPEARANCES);
