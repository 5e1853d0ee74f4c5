import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { choose } from '../../stores/messages/dialog';
import { writes } from '../../stores/engine';
import { showError } from '../../stores/messages/toast';
import { radius, sizes, space } from '../../theme';
import { initialsOf } from '../../utils/wording/initials';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A round picture, or initials, or a silhouette for a name without letters. */
function Face({ name, uri, isBusy }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const initials = initialsOf(name);
  let content = <Icon name="person" size={sizes.iconLarge} color={colors.title} />;
  if (isBusy) content = <ActivityIndicator color={colors.title} aria-hidden />;
  else if (uri)
    content = <Image testID="avatar" source={{ uri }} aria-hidden style={styles.face} />;
  else if (initials) {
    content = (
      <Text variant="initials" allowFontScaling={false}>
        {initials}
      </Text>
    );
  }
  return <View style={styles.face}>{content}</View>;
}

/** The driver's own avatar, which a tap changes or removes. */
export function Avatar({ profile: { displayName, avatarUrl, avatarLocalPath } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { uri } = usePhotoUri({ url: avatarUrl, localPath: avatarLocalPath });
  const { pick, isPreparing } = usePhotoPicker({
    home: ['Tabs', { screen: 'Profile' }],
    limit: 1,
    square: true,
    onPhoto: (photo) => writes.setAvatar(photo),
  });
  const hasAvatar = Boolean(avatarUrl ?? avatarLocalPath);

  const askWhatToDo = () =>
    choose({
      title: t('profile.avatar.title'),
      options: [
        { value: 'pick', title: t('profile.avatar.replace'), icon: 'camera-outline' },
        {
          value: 'remove',
          title: t('profile.avatar.remove'),
          icon: 'trash-outline',
          destructive: true,
        },
      ],
    });

  const change = useOneAtATime(async () => {
    const wish = hasAvatar ? await askWhatToDo() : 'pick';
    if (wish === 'remove') await writes.setAvatar(null);
    if (wish === 'pick') await pick();
  });

  return (
    <Touchable
      aria-label={t(hasAvatar ? 'profile.avatar.change' : 'profile.avatar.add')}
      onPress={() => change().catch(showError)}
    >
      <Face name={displayName} uri={uri} isBusy={isPreparing} />
      <View style={styles.badge}>
        <Icon name="camera" size={sizes.iconSmall} color={colors.onColor} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.mauve,
  },
  badge: {
    position: 'absolute',
    right: -space.xs,
    bottom: 0,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
