import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput } from 'react-native-paper';

import { FieldFrame, useFieldBoxStyle } from './FieldFrame';
import { useField } from './useField';

export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField({ name, label, isRequired, validate, hint, warning, ...inputProps }) {
  const { ref, value, onChange, onBlur, errorMessage } = useField({ name, isRequired, validate });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ errorMessage, warning, isFocused });

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame errorMessage={errorMessage} warning={warning} hint={hint}>
      <TextInput
        ref={ref}
        label={label}
        accessibilityLabel={label}
        value={value}
        error={Boolean(errorMessage)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={boxStyle}
        contentStyle={inputProps.multiline && styles.multiline}
        underlineStyle={styles.underline}
        {...(!inputProps.multiline && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  underline: { display: 'none' },
  multiline: { minHeight: 104 },
});
