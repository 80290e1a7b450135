import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, HoursField, IntegerField, Notice, SegmentedField } from '../../../components';
import { parseHours } from '../../../utils/hours';
import { parseInteger } from '../../../utils/numbers';
import { calculateTargetMinutes } from '../calculateTargetMinutes';

const PAY_TYPES = ['monthly', 'hourly'];

/** Converts the form values of `PayFields` to the API's fields. */
export function parsePayValues({ pay_type, weekly_hours, workload_pct }) {
  if (pay_type === 'hourly') return { pay_type };
  return {
    pay_type,
    weekly_hours: parseHours(weekly_hours),
    workload_pct: parseInteger(workload_pct),
  };
}

/** The fields `pay_type`, `weekly_hours` and `workload_pct`, with the resulting weekly target. */
export function PayFields() {
  const { t } = useTranslation();
  const terms = parsePayValues(useWatch());
  const targetMinutes = calculateTargetMinutes(terms);
  const options = PAY_TYPES.map((value) => ({ value, label: t(`payTypes.${value}`) }));
  return (
    <>
      <SegmentedField name="pay_type" label={t('employees.payType')} options={options} />
      {terms.pay_type === 'hourly' ? (
        <Notice tone="primary" message={t('employees.hourlyHint')} />
      ) : (
        <FieldRow>
          <HoursField name="weekly_hours" label={t('employees.weeklyHours')} isRequired />
          <IntegerField name="workload_pct" label={t('employees.workload')} isRequired />
        </FieldRow>
      )}
      {targetMinutes > 0 && terms.workload_pct <= 100 && (
        <Notice
          tone="primary"
          icon="target"
          message={t('employees.weeklyTarget', { minutes: targetMinutes })}
        />
      )}
    </>
  );
}
