import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { decide } from '../../hooks/useModerationQueue';
import { useSpot } from '../../hooks/useSpot';
import { useTheme } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { withAccount } from '../../stores/account/withAccount';
import { showToast } from '../../stores/messages/toast';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ReportedTarget } from './ReportedTarget';

/** One reported target, with its reports and what a moderator may do about it. */
export function CaseCard({ targetType, spotId, target, reports }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { spot } = useSpot(spotId);
  const [running, setRunning] = useState(null);
  const isHidden = target.status === 'hidden';
  const isOpen = reports.some(({ state }) => state === 'open');
  const actions = [...(isOpen ? ['hide', 'dismiss'] : []), ...(isHidden ? ['restore'] : [])];

  async function run(action) {
    setRunning(action);
    await withAccount(async () => {
      await decide(reports[0], action);
      showToast(t(`moderation.queue.done.${action}`));
    });
    setRunning(null);
  }

  return (
    <Card testID="moderation-case">
      <View style={styles.row}>
        <Tag title={t(`moderation.queue.targets.${targetType}`)} />
        {isHidden && (
          <Tag tone="info" icon="eye-off-outline" title={t('moderation.queue.isHidden')} />
        )}
      </View>
      <ReportedTarget targetType={targetType} target={target} />
      {spot && (
        <Row
          icon="location-outline"
          title={targetType === 'spot' ? t('moderation.queue.openSpot') : spot.address}
          titleLines={2}
          onPress={() => openSpot(spotId)}
        />
      )}
      <Text variant="section">{t('moderation.queue.reportCount', { count: reports.length })}</Text>
      {reports.map(({ id, reason, text, createdAt }) => (
        <View key={id}>
          <Text variant="tag">{t(`moderation.reasons.${reason}`)}</Text>
          {Boolean(text) && (
            <Text variant="muted" color={colors.text}>
              {text}
            </Text>
          )}
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
        </View>
      ))}
      <View style={styles.row}>
        {actions.map((action) => (
          <Button
            key={action}
            compact
            variant="outline"
            color={action === 'hide' ? colors.destructive : undefined}
            title={t(
              `moderation.queue.actions.${action === 'hide' && isHidden ? 'keepHidden' : action}`,
            )}
            busy={running === action}
            disabled={Boolean(running)}
            onPress={() => run(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
