import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Notice } from '../../../components';
import { getToday } from '../../../utils/dates';

/** The last day of an employment, with what that day means for the employee's access. */
export function EndDateField({ name, hasAccess = true, ...props }) {
  const { t } = useTranslation();
  const date = useWatch({ name });
  return (
    <>
      <DateField name={name} icon="calendar-outline" {...props} />
      {date && hasAccess && (
        <Notice
          message={
            date > getToday() ? t('leavers.accessEndsLater', { date }) : t('leavers.accessEndsNow')
          }
        />
      )}
    </>
  );
}
