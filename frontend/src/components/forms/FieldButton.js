import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldFrame, useFieldBoxStyle } from './FieldFrame';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Looks like a text field, and opens a picker. */
export function FieldButton({ label, text, icon, errorMessage, warning, hint, disabled, onPress }) {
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
        {icon && <Icon name={icon} tone="neutral" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingLeft: 16,
    paddingRight: 10,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
