import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, sizes } from '../../theme';

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = sizes.icon, color = colors.primary, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
