import { View } from 'react-native';

import { createStyles, GAP, RADII, SCREEN_PADDING } from '../../theme';
import { Touchable } from '../controls/Touchable';

export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyles((palette) => ({
  card: {
    gap: GAP,
    padding: SCREEN_PADDING,
    borderRadius: RADII.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
