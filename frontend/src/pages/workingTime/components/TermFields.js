import { useTranslation } from 'react-i18next';

import { WorkdaysField } from './WorkdaysField';
import { SelectField, TextField } from '../../../components';
import { formatHours } from '../../../utils/hours';

const MAX_WEEKLY_HOURS = [45, 50];

/** The fields `workdays`, `vacation_weeks` and `max_weekly_hours` of a model or a contract. */
export function TermFields({ hasVacation = true }) {
  const { t } = useTranslation();
  const maximumOptions = MAX_WEEKLY_HOURS.map((value) => ({
    value,
    label: formatHours(value * 60),
    description: t(`workingTime.maximumDescriptions.${value}`),
  }));
  return (
    <>
      <WorkdaysField />
      {hasVacation && (
        <TextField
          name="vacation_weeks"
          label={t('workingTime.vacationWeeks')}
          inputMode="decimal"
          isRequired
        />
      )}
      <SelectField
        name="max_weekly_hours"
        label={t('workingTime.maxWeeklyHours')}
        options={maximumOptions}
      />
    </>
  );
}
