import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSpot } from '../../hooks/useSpot';
import { useTheme } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { confirm } from '../../stores/messages/dialog';
import { writes } from '../../stores/engine';
import { showError, showToast } from '../../stores/messages/toast';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { typedTextOf, describeWhyUnsent, describeOp } from '../../utils/wording/opWords';
import { SamePlaceCard } from '../spotForm/SamePlaceCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { OpStateTag } from './OpStateTag';

/** One unsent op: what it is, why it waits, and what the driver can do about it. */
export function WaitingCard({ op, situation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { spot } = useSpot(op.spotId);
  const content = typedTextOf(op);
  const canRetry = op.state !== 'duplicate' && op.attempts > 0;

  async function discard() {
    const count = writes.dependantsOf(op.id).length;
    const agreed = await confirm({
      title: t('sync.discard.title'),
      message: count > 0 ? t('sync.discard.withDependants', { count }) : t('sync.discard.alone'),
      confirmTitle: t('sync.discard.action'),
      destructive: true,
    });
    if (agreed && !(await writes.discard(op.id))) showToast(t('sync.discard.tooLate'));
  }

  return (
    <Card testID="waiting-op" style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {describeOp(op)}
        </Text>
        <OpStateTag state={op.state} />
      </View>
      {spot && (
        <Text variant="muted" color={colors.text} numberOfLines={2}>
          {spot.address}
        </Text>
      )}
      {Boolean(content) && <Text selectable>{content}</Text>}
      <Text variant="muted" color={op.state === 'failed' ? colors.destructive : undefined}>
        {describeWhyUnsent(op, situation)}
      </Text>
      {op.state === 'duplicate' && (
        <SamePlaceCard
          spots={op.duplicates}
          place={op.payload}
          onOpen={({ id }) => openSpot(id)}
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
          {canRetry && (
            <Button
              compact
              title={t('sync.waiting.retry')}
              style={styles.retry}
              onPress={() => writes.retry(op.id).catch(showError)}
            />
          )}
          <Button
            compact
            variant="plain"
            color={colors.destructive}
            title={t('sync.discard.action')}
            onPress={() => discard().catch(showError)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  retry: { paddingHorizontal: space.gutter },
  foot: { justifyContent: 'flex-end' },
});
