import { useTheme } from '../../hooks/useTheme';
import { LiveText } from './LiveText';

/** Says what is wrong with the thing above it. A screen reader reads it out when it appears. */
export function ErrorText(props) {
  const { colors } = useTheme();
  return <LiveText role="alert" variant="muted" color={colors.destructive} {...props} />;
}
