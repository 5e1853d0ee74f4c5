import { useTranslation } from 'react-i18next';
import { NoContributions } from '../components/profile/NoContributions';
import { ProfileGate } from '../components/profile/ProfileGate';
import { OnMapButton, SortedSpots } from '../components/saved/SortedSpots';
import { OnceSynced } from '../components/sync/OnceSynced';
import { Screen } from '../components/ui/Screen';
import { useRankedOwnSpots } from '../hooks/useRankedOwnSpots';

export function MySpotsScreen() {
  const { t } = useTranslation();
  const { pins, ids } = useRankedOwnSpots();
  const title = t('profile.spots.title');

  const empty = (
    <OnceSynced>
      <NoContributions list="spots" icon="location-outline" />
    </OnceSynced>
  );

  return (
    <Screen title={title} actions={<OnMapButton pins={pins} title={title} />} scroll={false}>
      <ProfileGate>{() => <SortedSpots pins={pins} ids={ids} empty={empty} />}</ProfileGate>
    </Screen>
  );
}
