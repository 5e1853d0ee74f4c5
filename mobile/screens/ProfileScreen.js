import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { NewsList } from '../components/news/NewsList';
import { AccountRows } from '../components/profile/AccountRows';
import { AppRows } from '../components/profile/AppRows';
import { ContributionRows } from '../components/profile/ContributionRows';
import { OwnDataRows } from '../components/profile/OwnDataRows';
import { ProfileGate } from '../components/profile/ProfileGate';
import { ProfileSummary } from '../components/profile/ProfileSummary';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useProfile } from '../hooks/useProfile';
import { usePullToSync } from '../hooks/usePullToSync';
import { useSession } from '../stores/account/session';
import { space } from '../theme';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { accountId, expired } = useSession();
  const profile = useProfile();
  return (
    <Screen refreshControl={<RefreshControl {...usePullToSync()} />}>
      {expired && profile && (
        <Card>
          <Text>{t('profile.expired')}</Text>
          <Button
            title={t('profile.signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
      <NewsList />
      <View style={styles.top}>
        <ProfileGate>{() => <ProfileSummary profile={profile} />}</ProfileGate>
      </View>
      {accountId && <ContributionRows />}
      <AppRows />
      {accountId && <OwnDataRows />}
      {accountId && <AccountRows profile={profile} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.lg } });
