import { Timeline } from '../../../components';
import { formatTimestamp } from '../../../utils/dateFormats';
import { joinParts } from '../../../utils/text';
import { listEventDetails } from '../eventTexts';

const MARKERS_BY_ACTION = {
  created: { icon: 'plus', tone: 'primary' },
  updated: { icon: 'pencil-outline', tone: 'neutral' },
  approved: { icon: 'check', tone: 'success' },
  paid: { icon: 'cash-check', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  voided: { icon: 'cancel', tone: 'error' },
};
const DEFAULT_MARKER = { icon: 'undo', tone: 'warning' };

/** The audit events of one record. `formatTitle` and `listDetails` take an event. */
export function EventTimeline({ events, formatTitle, listDetails = listEventDetails }) {
  const items = events.map((event) => ({
    id: event.id,
    ...(MARKERS_BY_ACTION[event.action] ?? DEFAULT_MARKER),
    title: formatTitle(event),
    lines: [joinParts(event.actor.name, formatTimestamp(event.at)), ...listDetails(event)],
  }));
  return <Timeline items={items} />;
}
