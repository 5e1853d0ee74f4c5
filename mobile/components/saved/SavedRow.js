import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavoriteName } from '../../hooks/useFavoriteName';
import { useLostFavorite } from '../../hooks/useLostFavorite';
import { useNow } from '../../hooks/useNow';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useTheme } from '../../hooks/useTheme';
import { useNewsStore } from '../../stores/account/news';
import { withAccount } from '../../stores/account/withAccount';
import { writes } from '../../stores/engine';
import { confirm } from '../../stores/messages/dialog';
import { sizes } from '../../theme';
import { isCurrent } from '../../utils/news/items';
import { NewsTags } from '../news/NewsTags';
import { ListedSpot } from '../spot/SpotList';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

function LostRow({ spotId, lost: { status, title, detail } }) {
  const { t } = useTranslation();
  const offerRemoval = useOneAtATime(async () => {
    const isSure = await confirm({
      title,
      message: t(`saved.lost.${status}`),
      confirmTitle: t('spot.favourite.remove'),
    });
    if (isSure) await withAccount(() => writes.setFavorite(spotId, false));
  });
  return (
    <Row
      icon="heart-dislike-outline"
      title={title}
      titleLines={2}
      detail={detail}
      onPress={offerRemoval}
    >
      <NewsTags kinds={[status]} />
    </Row>
  );
}

function NameButton({ spotId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="pencil-outline"
      label={t('saved.name.action')}
      color={colors.primary}
      size={sizes.iconSmall + 2}
      onPress={() => navigate('FavouriteName', { spotId })}
    />
  );
}

/** A favourite or an own spot, with the driver's name for it and its news. */
export const SavedRow = memo(function SavedRow({ spotId, from, canName }) {
  const now = useNow();
  const lost = useLostFavorite(spotId);
  const name = useFavoriteName(spotId);
  const news = useNewsStore(({ items }) => items.find((item) => item.spotId === spotId));
  if (lost) return <LostRow spotId={spotId} lost={lost} />;
  return (
    <ListedSpot
      spotId={spotId}
      from={from}
      name={name}
      action={canName && <NameButton spotId={spotId} />}
    >
      {news && isCurrent(news, now) && <NewsTags kinds={news.kinds} />}
    </ListedSpot>
  );
});
