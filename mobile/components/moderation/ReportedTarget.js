import { formatCoordinates } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';

function Photo({ target }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.photo}>
      <PhotoImage photo={target} label={t('moderation.queue.reportedPhoto')} resizeMode="contain" />
    </View>
  );
}

function Author({ target }) {
  const { t } = useTranslation();
  return <Text variant="muted">{target.authorName ?? t('spot.formerDriver')}</Text>;
}

function Comment({ target }) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <Text>{target.text}</Text>
      <Author target={target} />
    </View>
  );
}

function Spot({ target }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <Text variant="strong">{target.address}</Text>
      <Text variant="muted">{`${t(`common.kinds.${target.kind}`)} · ${formatCoordinates(target)}`}</Text>
      {Boolean(target.description) && <Text>{target.description}</Text>}
      <Author target={target} />
    </View>
  );
}

const VIEWS = { spot: Spot, comment: Comment, photo: Photo };

/** The spot, comment or photo as its reporters saw it. */
export function ReportedTarget({ targetType, target }) {
  const Target = VIEWS[targetType];
  return <Target target={target} />;
}

const useStyles = themedStyles(({ colors }) => ({
  lines: { gap: space.xs },
  photo: {
    height: sizes.picture,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.mauveSoft,
  },
}));
