import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FieldRow,
  IntegerField,
  SectionHeader,
  TextLink,
  TimeField,
} from '../../../components';
import { getLocalTime } from '../../../utils/dates';
import { EMPTY_PAUSE, resolvePause } from '../entryForm';

function PauseRow({ index }) {
  const { t } = useTranslation();
  const values = useWatch();
  const pause = resolvePause(values, values.pauses[index] ?? EMPTY_PAUSE);
  const startTime = pause && getLocalTime(pause.start);
  return (
    <FieldRow>
      <IntegerField
        name={`pauses.${index}.minutes`}
        label={t('entries.pauseMinutes')}
        maxLength={4}
      />
      <TimeField
        name={`pauses.${index}.start`}
        label={t('entries.pauseStart')}
        text={startTime}
        initialValue={startTime}
        disabled={!pause}
      />
    </FieldRow>
  );
}

export function PauseFields() {
  const { t } = useTranslation();
  const { fields, append } = useFieldArray({ name: 'pauses' });
  const hasEmptyPause = useWatch({ name: 'pauses' }).some((pause) => !pause.minutes);
  return (
    <>
      <SectionHeader
        title={t('entries.pauseTitle')}
        trailing={
          !hasEmptyPause && (
            <TextLink
              icon="plus"
              label={t('entries.addPause')}
              onPress={() => append(EMPTY_PAUSE)}
            />
          )
        }
      />
      <Card>
        {fields.map((field, index) => (
          <PauseRow key={field.id} index={index} />
        ))}
      </Card>
    </>
  );
}
