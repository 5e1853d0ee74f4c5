import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRankedOwnSpots } from '../../hooks/useRankedOwnSpots';
import { usePendingOps } from '../../hooks/usePendingOps';
import { useSession } from '../../stores/account/session';
import { Row } from '../ui/Row';
import { RowGroup } from './RowGroup';

export function ContributionRows() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isModerator } = useSession();
  const { toCheck } = useRankedOwnSpots();
  const waiting = usePendingOps().length;
  return (
    <RowGroup title={t('profile.groups.contributions')}>
      <Row
        icon="location-outline"
        title={t('profile.spots.title')}
        value={toCheck > 0 && t('profile.spots.toCheck', { count: toCheck })}
        onPress={() => navigate('MySpots')}
      />
      <Row
        icon="cloud-upload-outline"
        title={t('profile.rows.waiting')}
        value={waiting || t('profile.rows.nothingWaiting')}
        onPress={() => navigate('Waiting')}
      />
      {isModerator && (
        <Row
          icon="shield-checkmark-outline"
          title={t('profile.rows.moderation')}
          onPress={() => navigate('Moderation')}
        />
      )}
    </RowGroup>
  );
}
