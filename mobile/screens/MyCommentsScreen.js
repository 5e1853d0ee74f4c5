import { ActivityPage } from '../components/profile/ActivityPage';
import { Text } from '../components/ui/Text';
import { useTheme } from '../hooks/useTheme';

const CommentText = ({ text }) => {
  const { colors } = useTheme();
  return (
    <Text variant="muted" color={colors.text} numberOfLines={4}>
      {text}
    </Text>
  );
};

export function MyCommentsScreen() {
  return <ActivityPage list="comments" renderDetail={({ text }) => <CommentText text={text} />} />;
}
