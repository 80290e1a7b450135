import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateField,
  FieldRow,
  HoursField,
  SectionHeader,
  Text,
  TextField,
  TextLink,
} from '../../../components';
import { getToday } from '../../../utils/dates';

const EMPTY_SEASON = { name: '', first_day: null, last_day: null, weekly_hours: '' };

function SeasonCard({ name, onRemove }) {
  const { t } = useTranslation();
  const firstDay = useWatch({ name: `${name}.first_day` });
  return (
    <Card>
      <FieldRow>
        <TextField name={`${name}.name`} label={t('seasons.name')} />
        <HoursField name={`${name}.weekly_hours`} label={t('employees.weeklyHours')} isRequired />
      </FieldRow>
      <FieldRow>
        <DateField name={`${name}.first_day`} label={t('seasons.firstDay')} isRequired />
        <DateField
          name={`${name}.last_day`}
          label={t('seasons.lastDay')}
          initialValue={firstDay ?? getToday()}
          isRequired
        />
      </FieldRow>
      <TextLink
        tone="error"
        icon="trash-can-outline"
        label={t('seasons.remove')}
        onPress={onRemove}
      />
    </Card>
  );
}

export function SeasonFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'seasons' });
  return (
    <>
      <SectionHeader title={t('seasons.title')} />
      {fields.map((field, index) => (
        <SeasonCard key={field.id} name={`seasons.${index}`} onRemove={() => remove(index)} />
      ))}
      <Card>
        <Text variant="caption" tone="neutral">
          {t('seasons.hint')}
        </Text>
        <TextLink icon="plus" label={t('seasons.add')} onPress={() => append(EMPTY_SEASON)} />
      </Card>
    </>
  );
}
