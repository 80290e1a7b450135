import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { TextField } from './TextField';
import { parseHours } from '../../utils/hours';
import { isAmbiguousAmount, parseAmount } from '../../utils/money';
import { parseInteger } from '../../utils/numbers';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('common.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      isRequired
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={t('common.password')}
      hint={isNew && t('common.passwordHint')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      isRequired
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

/** Its value stays text. Convert it with `parseInteger` on submit. */
export function IntegerField(props) {
  const { t } = useTranslation();
  const validate = (text) =>
    !text || parseInteger(text) !== null || t('fieldErrors.invalid_integer');
  return <TextField inputMode="numeric" validate={validate} {...props} />;
}

/** Its value stays text. Convert it with `parseHours` on submit. */
export function HoursField(props) {
  const { t } = useTranslation();
  const validate = (text) => !text || parseHours(text) !== null || t('fieldErrors.invalid_hours');
  return <TextField inputMode="decimal" validate={validate} {...props} />;
}

/** Returns the `validate` rule of an input for an amount. */
export function useAmountValidation() {
  const { t } = useTranslation();
  return function validateAmount(text) {
    if (!text || parseAmount(text) !== null) return true;
    return isAmbiguousAmount(text)
      ? t('fieldErrors.ambiguous_amount', { text })
      : t('fieldErrors.invalid_amount');
  };
}

/** Its value stays text. Convert it with `parseAmount` on submit. */
export function AmountField(props) {
  return <TextField inputMode="decimal" validate={useAmountValidation()} {...props} />;
}
