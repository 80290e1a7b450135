import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';

import { useToneColor } from './Text';
import { RADII, usePalette } from '../../theme';

export function Icon({ name, tone, size = 22 }) {
  return <MaterialDesignIcons name={name} size={size} color={useToneColor(tone)} aria-hidden />;
}

export function IconTile({ name, tone = 'primary' }) {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
