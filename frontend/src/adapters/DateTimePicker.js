import NativePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { BottomSheet, Button } from '../components';
import { useIsScreenFocused } from '../components/layout/useIsScreenFocused';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function parseValue(mode, value) {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

function AndroidPicker({ mode, value, onConfirm, onDismiss }) {
  // The library reopens its dialog whenever one of these props changes, so they are created once.
  const [pickerProps] = useState(() => ({
    value: parseValue(mode, value),
    onValueChange: (_event, date) => onConfirm(format(date, VALUE_FORMATS[mode])),
    onDismiss,
  }));
  // The dialog would cover the screen that a link opens above its own.
  if (!useIsScreenFocused()) return null;
  return <NativePicker mode={mode} is24Hour firstDayOfWeek={1} {...pickerProps} />;
}

function IosPicker({ mode, title, value, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={`${i18n.language}-CH`}
        themeVariant={theme.dark ? 'dark' : 'light'}
        accentColor={theme.colors.primary}
        style={styles.picker}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(format(date, VALUE_FORMATS[mode]))}
      />
    </BottomSheet>
  );
}

/** Picks a `yyyy-MM-dd` or `HH:mm` string, which the phone's time zone does not affect. */
export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
