import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldFrame, useFieldBoxStyle } from './FieldFrame';
import { MIN_TARGET_SIZE } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const FIELD_HEIGHT = 58;

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  text,
  icon,
  errorMessage,
  warning,
  hint,
  disabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ errorMessage, warning });

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame errorMessage={errorMessage} warning={warning} hint={hint}>
      <Touchable
        aria-label={label}
        aria-valuetext={text || undefined}
        disabled={disabled}
        style={[boxStyle, styles.box]}
        onPress={handlePress}
      >
        <View style={styles.texts}>
          <Text
            variant={text ? 'small' : 'input'}
            tone={errorMessage ? 'error' : 'neutral'}
            numberOfLines={1}
          >
            {label}
          </Text>
          {text ? <Text variant="input">{text}</Text> : null}
        </View>
        {icon && !onClear && <Icon name={icon} tone="neutral" />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('common.clearField', { label })}
          style={styles.clearButton}
          onPress={onClear}
        >
          <Icon name="close" tone="neutral" />
        </Touchable>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    paddingLeft: 16,
    paddingRight: 10,
    paddingVertical: 8,
  },
  clearButton: {
    position: 'absolute',
    right: 0,
    width: MIN_TARGET_SIZE,
    height: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
