import { useTranslation } from 'react-i18next';
import { NothingYet } from '../components/profile/NothingYet';
import { ProfileGate } from '../components/profile/ProfileGate';
import { SpotList } from '../components/spot/SpotList';
import { OnceSynced } from '../components/sync/OnceSynced';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useOwnSpots } from '../hooks/useOwnSpots';

export function MySpotsScreen() {
  const { t } = useTranslation();
  const { ids, toCheck } = useOwnSpots();
  const header = toCheck > 0 ? <Text variant="muted">{t('profile.spots.order')}</Text> : null;

  const empty = (
    <OnceSynced>
      <NothingYet list="spots" icon="location-outline" />
    </OnceSynced>
  );

  return (
    <Screen title={t('profile.spots.title')} scroll={false}>
      <ProfileGate>{() => <SpotList ids={ids} header={header} empty={empty} />}</ProfileGate>
    </Screen>
  );
}
