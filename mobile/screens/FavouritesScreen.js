import { useTranslation } from 'react-i18next';
import { OnMapButton, SortedSpots } from '../components/saved/SortedSpots';
import { OnceSynced } from '../components/sync/OnceSynced';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useRankedFavorites } from '../hooks/useRankedFavorites';
import { useSession } from '../stores/account/session';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const isGuest = useSession(({ accountId }) => !accountId);
  const favorites = useRankedFavorites();
  const title = t('common.tabs.Favourites');
  const signIn = {
    title: t('search.favourites.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const empty = (
    <EmptyState
      icon="heart-outline"
      title={t('search.favourites.empty')}
      action={isGuest && signIn}
    />
  );
  return (
    <Screen scroll={false} actions={<OnMapButton pins={favorites.pins} title={title} />}>
      <SortedSpots
        {...favorites}
        canName
        heading={<SectionTitle>{title}</SectionTitle>}
        empty={isGuest ? empty : <OnceSynced needsAccount>{empty}</OnceSynced>}
      />
    </Screen>
  );
}
