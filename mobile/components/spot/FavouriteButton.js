import { useTranslation } from 'react-i18next';
import { useFavoriteIds } from '../../hooks/useFavoriteIds';
import { useTheme } from '../../hooks/useTheme';
import { withAccount } from '../../stores/account/withAccount';
import { writes } from '../../stores/engine';
import { IconButton } from '../ui/IconButton';

export function FavouriteButton({ spotId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFavorite = useFavoriteIds().includes(spotId);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? colors.primary : colors.title}
      label={t(isFavorite ? 'spot.favourite.remove' : 'spot.favourite.add')}
      onPress={() => withAccount(() => writes.setFavorite(spotId, !isFavorite))}
    />
  );
}
