import { Row, Text } from '../../../components';
import { openLink } from '../../../navigation/links';
import { getLocalTime } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { AREA_ICONS } from '../areas';
import { formatEventTitle, listEventDetails } from '../eventTexts';

const LINK_PURPOSES_BY_OBJECT_TYPE = {
  approval_request: 'approval',
  cash_entry: 'cash-entry',
  creditor_invoice: 'invoice',
  document: 'document',
  employee: 'employee',
  task: 'task',
};

export function AuditEventRow({ event }) {
  const purpose =
    !event.action.endsWith('deleted') && LINK_PURPOSES_BY_OBJECT_TYPE[event.object_type];
  const details = listEventDetails(event);
  return (
    <Row
      icon={AREA_ICONS[event.area]}
      title={
        <Text variant="caption" tone="neutral">
          {joinParts(getLocalTime(event.at), event.actor.name)}
        </Text>
      }
      subtitle={<Text>{formatEventTitle(event)}</Text>}
      onPress={purpose ? () => openLink({ purpose, params: { id: event.object_id } }) : undefined}
    >
      {details.length > 0 && (
        <Text variant="caption" tone="neutral">
          {details.join('\n')}
        </Text>
      )}
    </Row>
  );
}
