import { STATUSES } from './statuses';
import { GAP, SCREEN_PADDING } from '../../theme';

const MIN_COLUMN_WIDTH = 180;
const SCROLLING_COLUMN_WIDTH = 280;
// Keeps the edge of the next column in view on a narrow phone.
const MIN_REMAINING_WIDTH = 64;
const SCROLL_ZONE_WIDTH = 40;

/** The columns share `boardWidth` where all of them fit, and otherwise scroll. */
export function getColumnWidth(boardWidth) {
  const sharedWidth = (boardWidth - 2 * SCREEN_PADDING + GAP) / STATUSES.length - GAP;
  if (sharedWidth >= MIN_COLUMN_WIDTH) return sharedWidth;
  return Math.min(SCROLLING_COLUMN_WIDTH, boardWidth - MIN_REMAINING_WIDTH);
}

/** Returns the distance between the left edges of two adjacent columns. */
export function getColumnStride(boardWidth) {
  return getColumnWidth(boardWidth) + GAP;
}

/** Returns the status of the column nearest to `contentX`, which includes the scroll offset. */
export function getStatusAt(contentX, boardWidth) {
  const index = Math.floor((contentX - SCREEN_PADDING + GAP / 2) / getColumnStride(boardWidth));
  return STATUSES[Math.min(Math.max(index, 0), STATUSES.length - 1)];
}

/** Returns -1 if `viewportX` is near the left edge of the board, 1 near the right one, or else 0. */
export function getScrollDirection(viewportX, boardWidth) {
  if (viewportX < SCROLL_ZONE_WIDTH) return -1;
  return viewportX > boardWidth - SCROLL_ZONE_WIDTH ? 1 : 0;
}
