import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from './FieldButton';
import { useField } from './useField';
import { Button } from '../controls/Button';
import { OptionSheet } from '../feedback/OptionSheet';

/**
 * Chooses one of `options`, or an array of them with `isMultiple`.
 * `children` appear below the options, for example to create a missing one.
 */
export function SelectField({
  name,
  label,
  options,
  isRequired,
  isMultiple = false,
  children,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useField({ name, isRequired });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  const closeSheet = () => setIsOpen(false);

  function selectValue(newValue) {
    onChange(newValue);
    closeSheet();
  }

  function toggleValue(toggledValue) {
    onChange(
      value.includes(toggledValue)
        ? value.filter((item) => item !== toggledValue)
        : [...value, toggledValue],
    );
  }

  return (
    <>
      <FieldButton
        label={label}
        text={selectedOptions.map((option) => option.label).join(', ')}
        icon="chevron-down"
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          role={isMultiple ? 'checkbox' : 'radio'}
          options={options}
          selectedValues={selectedValues}
          onSelect={isMultiple ? toggleValue : selectValue}
          onDismiss={closeSheet}
          footer={isMultiple && <Button label={t('common.done')} onPress={closeSheet} />}
        >
          {children}
        </OptionSheet>
      )}
    </>
  );
}
