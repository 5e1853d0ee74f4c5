import { Platform, Pressable } from 'react-native';
import { guardTap } from '../../stores/tapGuard';
import { opacity } from '../../theme';

/** A Pressable that shows when it is pressed or disabled. Only a `repeatable` one takes a double tap. */
export function Touchable({ role = 'button', disabled, repeatable, onPress, style, ...props }) {
  return (
    <Pressable
      // iOS has no trait for a tab, and VoiceOver would not say that it can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      // Android enables a view again only for `false`, not for `undefined`.
      disabled={Boolean(disabled)}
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
