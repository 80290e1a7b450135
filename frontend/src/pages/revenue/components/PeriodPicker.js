import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, FormSheet, OptionSheet, TextLink } from '../../../components';
import { formatDayRange } from '../../../utils/dateFormats';
import { useToday } from '../../../utils/useToday';
import { getPresetPeriods } from '../periods';
import { formatPeriod } from '../reportTexts';

function CustomPeriodSheet({ period, onChange, onDismiss }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: period });
  return (
    <FormSheet
      form={form}
      title={t('revenue.periods.custom')}
      submitLabel={t('revenue.showPeriod')}
      canSubmitOffline
      onSubmit={onChange}
      onDismiss={onDismiss}
    >
      <FieldRow>
        <DateField name="from" label={t('revenue.from')} />
        <DateField
          name="to"
          label={t('revenue.to')}
          validate={(to, { from }) => to >= from || t('fieldErrors.end_before_start')}
        />
      </FieldRow>
    </FormSheet>
  );
}

export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const presets = getPresetPeriods(useToday());
  const presetOptions = Object.entries(presets).map(([value, preset]) => ({
    value,
    label: t(`revenue.periods.${value}`),
    description: formatPeriod(preset),
  }));
  const selectedOption = presetOptions.find(
    (option) => option.description === formatPeriod(period),
  );

  function selectOption(value) {
    setSheet(value === 'custom' ? 'custom' : null);
    if (value !== 'custom') onChange(presets[value]);
  }

  return (
    <>
      <TextLink
        icon="calendar-range-outline"
        label={selectedOption?.label ?? formatDayRange(period.from, period.to)}
        onPress={() => setSheet('presets')}
      />
      {sheet === 'presets' && (
        <OptionSheet
          title={t('revenue.period')}
          options={[...presetOptions, { value: 'custom', label: t('revenue.periods.custom') }]}
          selectedValues={[selectedOption?.value ?? 'custom']}
          onSelect={selectOption}
          onDismiss={closeSheet}
        />
      )}
      {sheet === 'custom' && (
        <CustomPeriodSheet period={period} onChange={onChange} onDismiss={closeSheet} />
      )}
    </>
  );
}
