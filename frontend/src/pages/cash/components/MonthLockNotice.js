import { Notice } from '../../../components';
import { describeMonthClose } from '../formatting';
import { useCashMonthQuery } from '../hooks';

/** Names who closed `month` and when. It renders nothing for an open month. */
export function MonthLockNotice({ month }) {
  const close = useCashMonthQuery(month).data?.close;
  return close && <Notice tone="neutral" icon="lock-outline" message={describeMonthClose(close)} />;
}
