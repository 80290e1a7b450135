import { useState } from 'react';

import { FieldButton } from './FieldButton';
import { useField } from './useField';
import { adapters } from '../../adapters/registry';
import { formatDay } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';

function PickerField({
  name,
  label,
  isRequired,
  isClearable,
  validate,
  mode,
  initialValue,
  formatValue,
  ...buttonProps
}) {
  const { value, onChange, errorMessage } = useField({ name, isRequired, validate });
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={value && formatValue(value)}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
        onClear={isClearable && value ? () => onChange(null) : undefined}
        {...buttonProps}
      />
      {isOpen && (
        <adapters.DateTimePicker
          mode={mode}
          title={label}
          value={value || initialValue}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Its value is `yyyy-MM-dd` or null. While it is empty, the picker opens at `initialValue`. */
export function DateField(props) {
  return <PickerField mode="date" initialValue={getToday()} formatValue={formatDay} {...props} />;
}

/** Its value is `HH:mm`. While it is empty, the picker opens at `initialValue`. */
export function TimeField(props) {
  return <PickerField mode="time" initialValue="08:00" formatValue={String} {...props} />;
}
