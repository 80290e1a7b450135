import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  FieldFrame,
  Icon,
  NEXT_FIELD_PROPS,
  Text,
  Touchable,
  useAmountValidation,
  useField,
  useFieldBoxStyle,
} from '../../../components';
import {
  createStyles,
  MIN_TARGET_SIZE,
  SCREEN_PADDING,
  TEXT_VARIANTS,
  usePalette,
} from '../../../theme';

/** An amount beside its label. `isSigned` adds a sign button, since the decimal keypad has no minus. */
export function AmountRow({ name, label, isSigned }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    ref,
    value = '',
    onChange,
    errorMessage,
  } = useField({ name, validate: useAmountValidation() });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ errorMessage, isFocused });
  const toggleSign = () => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`);
  return (
    <View style={styles.container}>
      <FieldFrame errorMessage={errorMessage}>
        <View style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          {isSigned && value !== '' && (
            <Touchable
              aria-label={t('revenue.toggleSign', { label })}
              style={styles.signButton}
              onPress={toggleSign}
            >
              <Icon name="plus-minus" tone="primary" size={20} />
            </Touchable>
          )}
          <TextInput
            ref={ref}
            aria-label={label}
            inputMode="decimal"
            placeholder="0.00"
            placeholderTextColor={usePalette().textSecondary}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[boxStyle, styles.input, value === '' && styles.emptyInput]}
            {...NEXT_FIELD_PROPS}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  signButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    width: 116,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    color: palette.text,
    fontFamily: TEXT_VARIANTS.strong.fontFamily,
    fontSize: TEXT_VARIANTS.strong.fontSize,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'right',
  },
  emptyInput: { fontFamily: TEXT_VARIANTS.body.fontFamily },
}));
