import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { buildAmountValues } from './dayForm';
import { useRevenueDayQuery } from './hooks';

function hasTypedAmounts({ amounts, loadedAmounts }) {
  return Object.entries(amounts).some(
    ([typeId, text = '']) => text !== (loadedAmounts[typeId] ?? ''),
  );
}

/**
 * The form of a revenue day. It loads the saved day of the chosen location and date, unless the
 * user has typed amounts: then `isReplacing` is true, and `loadSavedDay` discards them.
 */
export function useDayForm(defaultValues) {
  const form = useForm({
    mode: 'onChange',
    defaultValues: { ...defaultValues, amounts: {}, loadedAmounts: {}, dayId: null, version: null },
  });
  const [locationId, date, loadedDayId] = useWatch({
    control: form.control,
    name: ['location_id', 'date', 'dayId'],
  });
  const savedDay = useRevenueDayQuery(locationId, date).data;

  function loadSavedDay() {
    const emptyAmounts = Object.fromEntries(
      Object.keys(form.getValues('amounts')).map((typeId) => [typeId, '']),
    );
    const loadedAmounts = buildAmountValues(savedDay);
    form.reset({
      location_id: locationId,
      date,
      amounts: { ...emptyAmounts, ...loadedAmounts },
      loadedAmounts,
      dayId: savedDay?.id ?? null,
      version: savedDay?.version ?? null,
    });
  }

  const handleSavedDay = useEffectEvent(() => {
    if (!hasTypedAmounts(form.getValues())) loadSavedDay();
  });
  useEffect(() => {
    if (savedDay !== undefined) handleSavedDay();
  }, [savedDay, locationId, date]);

  return {
    form,
    savedDay,
    loadSavedDay,
    isReplacing: Boolean(savedDay) && savedDay.id !== loadedDayId,
  };
}
