import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const TONE_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message. `action` is `{label, onPress}`. */
export function Notice({ message, tone = 'warning', icon = TONE_ICONS[tone], action }) {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={20} />
      <View style={styles.content}>
        <Text variant="label" tone={tone} style={styles.message}>
          {message}
        </Text>
        {action && <TextLink tone={tone} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: RADII.input,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  message: { flexShrink: 1 },
});
