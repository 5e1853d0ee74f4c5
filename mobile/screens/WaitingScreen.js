import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { StrandedWork } from '../components/sync/StrandedWork';
import { WaitingCard } from '../components/sync/WaitingCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, useContentStyle } from '../components/ui/Screen';
import { useConnection } from '../hooks/useConnection';
import { usePendingOps } from '../hooks/usePendingOps';
import { usePullToSync } from '../hooks/usePullToSync';
import { useSpots } from '../hooks/useSpots';
import { limitOf } from '../offline/queue/kinds';
import { canRetry } from '../offline/queue/outcomes';
import { dueAmong, pausesAmong } from '../offline/queue/schedule';
import { useSession } from '../stores/account/session';
import { useEngineState, writes } from '../stores/engine';
import { showError } from '../stores/messages/toast';
import { space } from '../theme';

/** Gives, for each of `ops`, what `describeWhyUnsent` needs to know of the others. */
function placesInLine(ops) {
  const due = new Set(dueAmong(ops, Date.now()));
  const pauses = pausesAmong(ops, Date.now());
  return (op) => ({
    isDue: due.has(op),
    pause: op.state === 'pending' ? pauses.get(limitOf(op)) : undefined,
  });
}

export function WaitingScreen({ navigation }) {
  const { t } = useTranslation();
  const ops = usePendingOps();
  const { online } = useConnection();
  const expired = useSession((session) => session.expired);
  const strandedCount = useEngineState((state) => state.strandedCount);
  const { spots } = useSpots([...new Set(ops.map(({ spotId }) => spotId).filter(Boolean))]);
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const placeInLine = placesInLine(ops);
  const retryable = ops.filter((op) => canRetry(op, spotsById.get(op.spotId)));
  const offersRetryAll = retryable.length > 1 || retryable.some((op) => placeInLine(op).pause);

  const footer = expired ? (
    <Button title={t('sync.waiting.signIn')} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    offersRetryAll && (
      <Button
        title={t('sync.waiting.retryAll')}
        onPress={() => writes.retry(...retryable.map(({ id }) => id)).catch(showError)}
      />
    )
  );

  return (
    <Screen title={t('sync.waiting.title')} scroll={false} footer={footer}>
      <FlatList
        data={ops}
        renderItem={({ item: op }) => (
          <WaitingCard
            op={op}
            spot={spotsById.get(op.spotId)}
            situation={{ online, expired, ...placeInLine(op) }}
          />
        )}
        contentContainerStyle={[useContentStyle(), styles.list]}
        ListHeaderComponent={strandedCount > 0 ? <StrandedWork count={strandedCount} /> : null}
        ListEmptyComponent={
          strandedCount > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              title={t('sync.waiting.empty')}
              message={t('sync.waiting.emptyHint')}
            />
          )
        }
        {...usePullToSync()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
