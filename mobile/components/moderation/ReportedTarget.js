import { formatCoordinates } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { describeConditions } from '../../utils/wording/conditionWords';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';

// The cache drops a spot's hidden photos at each sync, so a moderator's are kept apart from it.
const apartFromSpot = ({ id, url }) => ({ id, url: `${url}?for=moderation` });

function Photo({ target, isFromCopy }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.photo}>
      <PhotoImage
        photo={isFromCopy ? target : apartFromSpot(target)}
        label={t('moderation.queue.reportedPhoto')}
        resizeMode="contain"
      />
    </View>
  );
}

const Comment = ({ target }) => <Text>{target.text}</Text>;

function Spot({ target }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const conditions = describeConditions(target.conditions);
  return (
    <View style={styles.lines}>
      <Text variant="strong">{target.address}</Text>
      <Text variant="muted">{`${t(`common.kinds.${target.kind}`)} · ${formatCoordinates(target)}`}</Text>
      {Boolean(conditions) && <Text variant="muted">{conditions}</Text>}
      {Boolean(target.description) && <Text>{target.description}</Text>}
    </View>
  );
}

const VIEWS = { spot: Spot, comment: Comment, photo: Photo };

/** The content of a spot, a comment or a photo: the server's, unless it `isFromCopy`. */
export function ReportedTarget({ targetType, ...props }) {
  const Target = VIEWS[targetType];
  return <Target {...props} />;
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
