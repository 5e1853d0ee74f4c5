import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { startTrip } from '../../stores/trip/trip';
import { Button } from '../ui/Button';

export function NavigateButton({ spot, style }) {
  const { t } = useTranslation();
  const navigate = useOneAtATime(() => startTrip(spot));
  return (
    <Button icon="navigate" title={t('spot.navigate.action')} onPress={navigate} style={style} />
  );
}
