import { Pressable } from 'react-native';
import { guardTap } from '../../stores/tapGuard';
import { opacity } from '../../theme';

/** A Pressable that shows when it is pressed or disabled. Only a `repeatable` one takes a double tap. */
export function Touchable({ role = 'button', disabled, repeatable, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && ((event) => guardTap(() => onPress(event), { repeatable }))}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
