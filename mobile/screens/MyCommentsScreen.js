import { ActivityPage } from '../components/profile/ActivityPage';
import { Text } from '../components/ui/Text';
import { colors } from '../theme';

const renderText = ({ text }) => (
  <Text variant="muted" color={colors.text} numberOfLines={4}>
    {text}
  </Text>
);

export function MyCommentsScreen() {
  return <ActivityPage list="comments" renderDetail={renderText} />;
}
