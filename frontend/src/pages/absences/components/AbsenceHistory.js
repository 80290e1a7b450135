import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from './StatusPill';
import { Row, RowGroup, SectionHeader, Text } from '../../../components';
import { formatTimestamp } from '../../../utils/dateFormats';

const DECISION_ICONS = {
  acknowledged: 'check',
  approved: 'check',
  rejected: 'close',
  cancelled: 'undo',
};

/** @param {{createdAt: string, decision: {status, user, time, comment?} | null}} props */
export function AbsenceHistory({ createdAt, decision }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('absences.history.title')} />
      <RowGroup>
        <Row
          icon="send-outline"
          title={t('absences.history.received')}
          subtitle={formatTimestamp(createdAt)}
        />
        {decision && (
          <Row
            icon={DECISION_ICONS[decision.status]}
            tone={STATUS_TONES[decision.status]}
            title={t(`absences.history.${decision.status}`, { name: decision.user.name })}
            subtitle={formatTimestamp(decision.time)}
          >
            {decision.comment ? <Text selectable>{decision.comment}</Text> : null}
          </Row>
        )}
      </RowGroup>
    </>
  );
}
