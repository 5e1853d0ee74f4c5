import { useNavigation } from '@react-navigation/native';
import { isAuthorOf, MINUTE_MS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/account/session';
import { Button } from '../ui/Button';

const JUST_ADDED_MS = 30 * MINUTE_MS;

/** On a spot that the driver has just added: the next one along is usually of the same sort. */
export function AddAnotherButton({ spot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMine = useSession(({ accountId }) => isAuthorOf(spot, accountId));
  const isNew = useNow() - Date.parse(spot.createdAt) < JUST_ADDED_MS;
  if (!isMine || !isNew) return null;
  return (
    <Button
      compact
      variant="outline"
      icon="add"
      title={t('adding.addAnother')}
      onPress={() => navigation.navigate('SpotForm', { likeSpotId: spot.id })}
    />
  );
}
