import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** One kind of stored data. `percent` shows a progress bar; empty `notes` are left out. */
export function DataCard({ icon, title, summary, notes, problem, isReady, percent, testID }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isBusy = percent !== undefined;
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} />
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        {isBusy && <Text variant="strong" color={colors.primary}>{`${percent}%`}</Text>}
        {isReady && (
          <View accessible role="img" aria-label={t('map.data.ready')}>
            <Icon name="checkmark-circle" color={colors.green} />
          </View>
        )}
      </View>
      <Text>{summary}</Text>
      {Boolean(problem) && <ErrorText>{problem}</ErrorText>}
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="muted">
          {note}
        </Text>
      ))}
      {isBusy && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  title: { flex: 1 },
  track: { marginTop: space.xs, borderRadius: radius.pill, backgroundColor: colors.mauveSoft },
  bar: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
