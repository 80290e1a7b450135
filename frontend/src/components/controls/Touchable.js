import { Pressable } from 'react-native';

const DIMMED_STYLE = { opacity: 0.55 };

export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || props.disabled) && DIMMED_STYLE]}
      {...props}
    />
  );
}
