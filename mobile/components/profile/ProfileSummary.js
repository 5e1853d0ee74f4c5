import { moscowClock } from '@free-parking-map/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { formatNumber } from '../../utils/wording/format';
import { DeliveryTag } from '../sync/DeliveryTag';
import { Card } from '../ui/Card';
import { CountStrip } from '../ui/CountStrip';
import { Text } from '../ui/Text';
import { Avatar } from './Avatar';
import { DisplayName } from './DisplayName';

const LIST_SCREENS = { spots: 'MySpots', confirmations: 'MyChecks', comments: 'MyComments' };

export function ProfileSummary({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joined = moscowClock(Date.parse(profile.createdAt));
  const counts = Object.entries(LIST_SCREENS).map(([name, screen]) => ({
    value: formatNumber(profile.counts[name]),
    label: t(`profile.counts.${name}`),
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <>
      <View style={styles.hero}>
        <Avatar profile={profile} />
        <DisplayName profile={profile} />
        <Text variant="muted" centred>
          {t('profile.memberSince', {
            // Russian needs the genitive here, which Intl gives only beside a day.
            month: t('profile.months').split(' ')[joined.getUTCMonth()],
            year: joined.getUTCFullYear(),
          })}
        </Text>
        {profile.delivery && (
          <View>
            <DeliveryTag delivery={profile.delivery} />
          </View>
        )}
      </View>
      <Card style={styles.counts}>
        <CountStrip counts={counts} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  counts: { paddingHorizontal: space.xs, paddingVertical: space.md },
});
