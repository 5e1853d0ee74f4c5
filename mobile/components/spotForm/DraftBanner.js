import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { confirm } from '../../stores/messages/dialog';
import { radius, space } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** A restored draft may be about another place than the one where the driver now stands. */
export function DraftBanner({ onStartOver }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();

  async function startOver() {
    const isSure = await confirm({
      title: t('adding.draft.discardQuestion'),
      confirmTitle: t('adding.draft.discard'),
      destructive: true,
    });
    if (isSure) onStartOver();
  }

  return (
    <View style={styles.banner}>
      <Text variant="muted" color={tones.info.text} style={styles.words}>
        {t('adding.draft.restored')}
      </Text>
      <Button compact variant="plain" title={t('adding.draft.startOver')} onPress={startOver} />
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.info.background,
  },
  words: { flex: 1 },
}));
