import { useTranslation } from 'react-i18next';
import { NothingYet } from '../components/profile/NothingYet';
import { ProfileGate } from '../components/profile/ProfileGate';
import { SpotList } from '../components/spot/SpotList';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useOwnSpots } from '../hooks/useOwnSpots';

export function MySpotsScreen() {
  const { t } = useTranslation();
  const { ids, toCheck } = useOwnSpots();
  const header = toCheck > 0 ? <Text variant="muted">{t('profile.spots.order')}</Text> : null;

  // The count comes from the server while this phone has no copy of the spots.
  const emptyFor = ({ counts }) =>
    counts.spots > 0 ? (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('profile.spots.notHere')}
        message={t('profile.notLoadedDetail')}
      />
    ) : (
      <NothingYet list="spots" icon="location-outline" />
    );

  return (
    <Screen title={t('profile.spots.title')} scroll={false}>
      <ProfileGate>
        {(profile) => <SpotList ids={ids} header={header} empty={emptyFor(profile)} />}
      </ProfileGate>
    </Screen>
  );
}
