import { useTranslation } from 'react-i18next';
import { SpotList } from '../components/spot/SpotList';
import { OnceSynced } from '../components/sync/OnceSynced';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useFavoriteIds } from '../hooks/useFavoriteIds';
import { useSession } from '../stores/account/session';

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const isGuest = useSession(({ accountId }) => !accountId);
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
    <Screen scroll={false}>
      <SpotList
        ids={useFavoriteIds()}
        header={<SectionTitle>{t('common.tabs.Favourites')}</SectionTitle>}
        empty={isGuest ? empty : <OnceSynced>{empty}</OnceSynced>}
      />
    </Screen>
  );
}
