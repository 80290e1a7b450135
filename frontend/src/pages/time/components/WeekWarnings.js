import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function WeekWarnings({ warnings }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  const lines = warnings.map((warning) =>
    t(`weeks.warnings.${warning.code}`, { replace: warning }),
  );
  return <Notice message={lines.join('\n')} />;
}
