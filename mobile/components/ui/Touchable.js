import { Pressable } from 'react-native';
import { opacity } from '../../theme';

/** A Pressable that shows when it is pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
