import { useTranslation } from 'react-i18next';
import { NoContributions } from '../components/profile/NoContributions';
import { ProfileGate } from '../components/profile/ProfileGate';
import { SpotList } from '../components/spot/SpotList';
import { OnceSynced } from '../components/sync/OnceSynced';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useRankedOwnSpots } from '../hooks/useRankedOwnSpots';

export function MySpotsScreen() {
  const { t } = useTranslation();
  const { ids, toCheck } = useRankedOwnSpots();
  const header = toCheck > 0 ? <Text variant="muted">{t('profile.spots.order')}</Text> : null;

  const empty = (
    <OnceSynced>
      <NoContributions list="spots" icon="location-outline" />
    </OnceSynced>
  );

  return (
    <Screen title={t('profile.spots.title')} scroll={false}>
      <ProfileGate>{() => <SpotList ids={ids} header={header} empty={empty} />}</ProfileGate>
    </Screen>
  );
}
