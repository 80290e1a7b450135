import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, TimeField } from '../../../components';
import { countMinutes } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import { buildFormValues, resolveEntryTimes } from '../entryForm';
import { isOverlong } from '../shifts';

function ShiftEndSheet({ shift, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { end: null } });
  const resolveEnd = (end) => resolveEntryTimes({ ...buildFormValues(shift), end }).end;
  const validateEnd = (end) =>
    countMinutes(resolveEnd(end), new Date()) >= 0 || t('clock.overlong.futureEnd');
  return (
    <FormSheet
      form={form}
      title={t('clock.overlong.title')}
      message={t('clock.overlong.message', { start: shift.start })}
      canSubmitOffline
      onSubmit={({ end }) => onConfirm(resolveEnd(end))}
      onDismiss={onDismiss}
    >
      <TimeField
        name="end"
        label={t('entries.end')}
        icon="clock-outline"
        initialValue="17:00"
        isRequired
        validate={validateEnd}
      />
    </FormSheet>
  );
}

/** Asks for the real end of a shift that has run for more than 16 hours. */
export function OverlongShiftPrompt({ clock }) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  if (!clock.shift) return null;
  return (
    <>
      {isOverlong(clock.shift, now) && (
        <Notice
          message={t('clock.overlong.notice')}
          action={{ label: t('clock.overlong.action'), onPress: clock.stopShift }}
        />
      )}
      {clock.isAskingForEnd && (
        <ShiftEndSheet
          shift={clock.shift}
          onConfirm={clock.stopShiftAt}
          onDismiss={clock.cancelEndQuestion}
        />
      )}
    </>
  );
}
