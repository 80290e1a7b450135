import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

export const STATUS_TONES = {
  unsent: 'warning',
  submitted: 'primary',
  acknowledged: 'success',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

/** The status of a report or a leave request. */
export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`absences.statuses.${status}`)} />;
}
