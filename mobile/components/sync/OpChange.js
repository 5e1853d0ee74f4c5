import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { describeChange, describeOp } from '../../utils/wording/opWords';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';

function photoOf({ kind, spotId, payload, before }) {
  if (payload.path) return { localPath: payload.path };
  const hasPicture = kind === 'deletePhoto' && (before?.url || before?.localPath);
  return hasPicture ? { ...before, spotId } : null;
}

/** The words and the picture that an op sends, or deletes. */
export function OpChange({ op }) {
  const styles = useStyles();
  const [lines, photo] = [describeChange(op), photoOf(op)];
  if (photo) {
    return (
      <View style={styles.photo}>
        <PhotoImage thumbnailOnly photo={photo} label={describeOp(op)} />
      </View>
    );
  }
  return (
    lines.length > 0 && (
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <Text key={index} selectable>
            {line}
          </Text>
        ))}
      </View>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lines: { gap: space.xs },
  photo: {
    width: sizes.preview,
    height: sizes.preview,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mauveSoft,
  },
}));
