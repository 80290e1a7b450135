import { useTranslation } from 'react-i18next';

import { ActionButton, BottomSheet, Text } from '../../../components';
import { useSetHoliday } from '../hooks';

/** Strikes an observed `holiday`, or adds one that is not observed. */
export function HolidaySheet({ holiday, canton, year, onDismiss }) {
  const { t } = useTranslation();
  const setHoliday = useSetHoliday();
  const action = holiday.is_observed ? 'strike' : 'observe';
  const change = { canton, date: holiday.date, is_observed: !holiday.is_observed };
  const buttonProps = {
    variant: holiday.is_observed ? 'danger' : 'tonal',
    successMessage: t('common.saved'),
  };
  return (
    <BottomSheet title={holiday.name} onDismiss={onDismiss}>
      <Text tone="neutral">{t(`holidays.${action}.message`, { date: holiday.date })}</Text>
      <ActionButton
        {...buttonProps}
        label={t(`holidays.${action}.once`, { year })}
        onPress={() => setHoliday(change).then(onDismiss)}
      />
      <ActionButton
        {...buttonProps}
        label={t(`holidays.${action}.yearly`, { year })}
        onPress={() => setHoliday({ ...change, is_yearly: true }).then(onDismiss)}
      />
    </BottomSheet>
  );
}
