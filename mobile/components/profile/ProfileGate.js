import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useSyncState } from '../../hooks/useSyncState';
import { useSession } from '../../stores/account/session';
import { EmptyState, Loading } from '../ui/EmptyState';

/** Shows `children(profile)`, or says why there is no profile to show yet and what to do. */
export function ProfileGate({ children }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accountId, expired } = useSession();
  const profile = useProfile();
  const { syncing } = useSyncState();
  const { onRefresh } = usePullToSync();
  if (profile) return children(profile);
  if (!accountId || expired) {
    return (
      <EmptyState
        icon="person-circle-outline"
        title={t('profile.guest.title')}
        message={t('profile.guest.detail')}
        action={{
          title: t('profile.signIn.action'),
          variant: 'filled',
          style: styles.signIn,
          onPress: () => navigate('SignIn'),
        }}
      />
    );
  }
  if (syncing) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('profile.notLoaded')}
      message={t('profile.notLoadedDetail')}
      action={{ title: t('common.retry'), onPress: onRefresh }}
    />
  );
}

const styles = StyleSheet.create({ signIn: { alignSelf: 'stretch' } });
