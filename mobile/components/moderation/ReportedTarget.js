import { formatCoordinates } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { describeConditions } from '../../utils/wording/conditionWords';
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

/** The content of a spot, a comment or a photo. */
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
