import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { WaitingCard } from '../components/sync/WaitingCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, useContentStyle } from '../components/ui/Screen';
import { useConnection } from '../hooks/useConnection';
import { usePendingOps } from '../hooks/usePendingOps';
import { usePullToSync } from '../hooks/usePullToSync';
import { heldIdsAmong } from '../offline/queue/schedule';
import { useSession } from '../stores/account/session';
import { space } from '../theme';

export function WaitingScreen({ navigation }) {
  const { t } = useTranslation();
  const ops = usePendingOps();
  const { online } = useConnection();
  const expired = useSession((session) => session.expired);
  const situation = { online, expired, heldIds: heldIdsAmong(ops) };
  const signIn = (
    <Button title={t('sync.waiting.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <Screen title={t('sync.waiting.title')} scroll={false} footer={expired && signIn}>
      <FlatList
        data={ops}
        renderItem={({ item }) => <WaitingCard op={item} situation={situation} />}
        contentContainerStyle={[useContentStyle(), styles.list]}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.waiting.empty')}
            message={t('sync.waiting.emptyHint')}
          />
        }
        {...usePullToSync()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
