import { isSameValue, pick } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { decide } from '../../stores/moderation';
import { openSpot } from '../../stores/navigation/openSpot';
import { space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AuthorRow } from './AuthorRow';
import { ReportedTarget } from './ReportedTarget';

/** The versions that were reported and differ from the target as it is now, oldest first. */
function earlierVersions(target, reports) {
  const versions = reports.flatMap(({ reported }) => reported ?? []).reverse();
  return versions.filter(
    (version, index) =>
      !isSameValue(version, pick(target, Object.keys(version))) &&
      versions.findIndex((other) => isSameValue(other, version)) === index,
  );
}

function Versions({ targetType, target, reports }) {
  const { t } = useTranslation();
  const earlier = earlierVersions(target, reports);
  if (earlier.length === 0) return <ReportedTarget targetType={targetType} target={target} />;
  return [...earlier, target].map((version, index) => (
    <View key={index} style={styles.version}>
      <Text variant="section">
        {t(version === target ? 'moderation.queue.now' : 'moderation.queue.asReported')}
      </Text>
      <ReportedTarget targetType={targetType} target={version} />
    </View>
  ));
}

function Report({ report: { reason, text, createdAt } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <Text variant="tag">{t(`moderation.reasons.${reason}`)}</Text>
      {Boolean(text) && (
        <Text variant="muted" color={colors.text}>
          {text}
        </Text>
      )}
      <Text variant="caption">{formatDateTime(createdAt)}</Text>
    </View>
  );
}

// A hide straight from the item is kept as a wordless report by its moderator.
const isDirectHide = ({ reporterId, handledBy, reason, text }) =>
  reporterId === handledBy && reason === 'other' && !text;

/** One reported target, with its reports and what a moderator may do about it. */
export function CaseCard({ targetType, target, reports }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [running, setRunning] = useState(null);
  const [{ spotId, spot, hiddenByModerator }] = reports;
  const complaints = reports.filter((report) => !isDirectHide(report));
  const isHidden = target.status === 'hidden';
  const isOpen = reports.some(({ state }) => state === 'open');
  const actions = [...(isOpen ? ['hide', 'dismiss'] : []), ...(isHidden ? ['restore'] : [])];

  async function run(action) {
    setRunning(action);
    await decide(reports[0], action);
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
      <Versions targetType={targetType} target={target} reports={reports} />
      <View>
        <Row
          icon="location-outline"
          title={targetType === 'spot' ? t('moderation.queue.openSpot') : spot.address}
          titleLines={2}
          onPress={() => openSpot(spotId)}
        />
        <AuthorRow item={target} />
      </View>
      {hiddenByModerator && <Text variant="muted">{t('moderation.queue.byModerator')}</Text>}
      {complaints.length > 0 && (
        <Text variant="section">
          {t('moderation.queue.reportCount', { count: complaints.length })}
        </Text>
      )}
      {complaints.map((report) => (
        <Report key={report.id} report={report} />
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
  version: { gap: space.xs },
  action: { flexGrow: 1 },
});
