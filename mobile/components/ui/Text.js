import { Text as NativeText } from 'react-native';
import { type } from '../../theme';

/** `variant` names a style in the theme's `type`. */
export function Text({ variant = 'body', color, centred, style, ...props }) {
  return (
    <NativeText
      style={[type[variant], color && { color }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
