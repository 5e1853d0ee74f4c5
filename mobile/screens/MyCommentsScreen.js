import { useTranslation } from 'react-i18next';
import { ActivityList } from '../components/profile/ActivityList';
import { NothingYet } from '../components/profile/NothingYet';
import { ProfileGate } from '../components/profile/ProfileGate';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useActivity } from '../hooks/useActivity';
import { colors } from '../theme';

const ICON = 'chatbubble-outline';

const renderText = ({ text }) => (
  <Text variant="muted" color={colors.text} numberOfLines={4}>
    {text}
  </Text>
);

export function MyCommentsScreen() {
  const { t } = useTranslation();
  const { comments } = useActivity();
  return (
    <Screen title={t('profile.comments.title')} scroll={false}>
      <ProfileGate>
        {({ counts }) => (
          <ActivityList
            items={comments}
            total={counts.comments}
            icon={ICON}
            renderDetail={renderText}
            empty={<NothingYet list="comments" icon={ICON} />}
          />
        )}
      </ProfileGate>
    </Screen>
  );
}
