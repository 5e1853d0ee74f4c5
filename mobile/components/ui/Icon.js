import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = sizes.icon, color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons name={name} size={size} color={color ?? colors.primary} style={style} aria-hidden />
  );
}
