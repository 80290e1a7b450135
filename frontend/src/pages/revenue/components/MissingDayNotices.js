import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { Notice } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getMonth } from '../../../utils/dates';

export function MissingDayNotices({ report }) {
  const { t } = useTranslation();
  const canWrite = usePermission('write_revenue');
  const incompleteLocations = report.locations.filter((item) => item.missing_dates.length > 0);
  return incompleteLocations.map(({ id, name, missing_dates: dates }) => {
    const date = dates.at(-1);
    const action =
      canWrite && dates.length === 1
        ? {
            label: t('revenue.enter'),
            onPress: () => openRoute('RevenueDay', { location_id: id, date }),
          }
        : {
            label: t('common.seeAll'),
            onPress: () => openRoute('RevenueDays', { month: getMonth(date), filter: 'missing' }),
          };
    return (
      <Notice
        key={id}
        icon="calendar-alert"
        message={t('revenue.missingDays', { name, date, count: dates.length })}
        action={action}
      />
    );
  });
}
