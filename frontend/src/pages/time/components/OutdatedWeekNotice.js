import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { formatHours, formatSignedHours } from '../../../utils/hours';
import { joinParts } from '../../../utils/text';
import { formatCredit } from '../creditTexts';

/** Tells an admin which figures an approved week would have if it were reopened. */
export function OutdatedWeekNotice({ week }) {
  const { t } = useTranslation();
  const figures = week.figures_if_reopened;
  if (!figures) return null;
  const summary = joinParts(
    `${t('weeks.target')} ${formatHours(figures.target_minutes)}`,
    ...figures.credits.map(formatCredit),
    `${t('weeks.overtime')} ${formatSignedHours(figures.overtime_minutes)}`,
  );
  return <Notice icon="history" message={`${t('weeks.outdated')}\n${summary}`} />;
}
