import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useTheme } from '../../hooks/useTheme';
import { isStopped } from '../../offline/queue/kinds';
import { canRetry } from '../../offline/queue/outcomes';
import { writes } from '../../stores/engine';
import { showError } from '../../stores/messages/toast';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { openSpot } from '../../stores/navigation/openSpot';
import { sizes, space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { describeOp, describeWhyUnsent } from '../../utils/wording/opWords';
import { giveToExisting } from '../spotForm/giveToExisting';
import { SamePlaceCard } from '../spotForm/SamePlaceCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { askToDiscard, discardTitleOf } from './askToDiscard';
import { OpChange } from './OpChange';
import { OpStateTag } from './OpStateTag';

function SpotOfOp({ op, spot }) {
  const { t } = useTranslation();
  const address = spot?.address ?? op.about?.address ?? op.payload.address;
  if (!spot) return Boolean(address) && <Text selectable>{address}</Text>;
  return (
    <Row
      title={address}
      titleLines={2}
      accessibilityHint={t('sync.waiting.open')}
      onPress={() => openSpot(spot.id)}
      style={styles.spot}
    />
  );
}

/** One unsent op: what it is, why it waits, and what the driver can do about it. */
export function WaitingCard({ op, spot, situation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const discard = useOneAtATime(() => askToDiscard(op).catch(showError));
  const takeExisting = (existing, standing) =>
    giveToExisting(existing, standing, { fields: op.payload, createOpId: op.id });
  const canEdit = spot && isStopped(op) && ['createSpot', 'editSpot'].includes(op.kind);

  return (
    <Card testID="waiting-op" style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {describeOp(op)}
        </Text>
        <OpStateTag state={op.state} />
      </View>
      <SpotOfOp op={op} spot={spot} />
      <OpChange op={op} />
      <Text variant="muted" color={op.state === 'failed' ? colors.destructive : undefined}>
        {describeWhyUnsent(op, situation)}
      </Text>
      {op.state === 'duplicate' && (
        <SamePlaceCard
          spots={op.duplicates}
          place={op.payload}
          onOpen={({ id }) => openSpot(id)}
          onSame={op.kind === 'createSpot' && takeExisting}
          onContinue={() => writes.confirmDuplicate(op.id).catch(showError)}
        />
      )}
      <View style={[styles.row, styles.foot]}>
        {Boolean(op.createdAt) && (
          <Text variant="caption" style={styles.title}>
            {formatDateTime(op.createdAt)}
          </Text>
        )}
        <View style={styles.row}>
          {canRetry(op, spot) && !situation.pause && op.progress === undefined && (
            <Button
              compact
              title={t('sync.waiting.retry')}
              style={styles.action}
              onPress={() => writes.retry(op.id).catch(showError)}
            />
          )}
          {canEdit && (
            <Button
              compact
              variant="outline"
              title={t('sync.waiting.edit')}
              style={styles.action}
              onPress={() => navigationRef.navigate('SpotForm', { spotId: spot.id })}
            />
          )}
          <Button
            compact
            variant="plain"
            color={colors.destructive}
            title={discardTitleOf(op)}
            onPress={discard}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  spot: { minHeight: sizes.touch, paddingVertical: 0 },
  action: { paddingHorizontal: space.gutter },
  foot: { justifyContent: 'flex-end' },
});
