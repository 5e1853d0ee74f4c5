import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStay } from '../../hooks/useStay';
import { isChosen } from '../../stores/map/parkingTime';
import { describeStay } from '../../utils/wording/conditionWords';
import { Chip } from '../ui/Chip';

/** Says when the driver is parking, and leads to the choice. */
export function ParkingTimeChip({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useStay();
  const title = describeStay(stay);
  return (
    <Chip
      role="button"
      icon="alarm-outline"
      title={title}
      aria-label={`${t('trust.when.title')} ${title}`}
      selected={isChosen(stay)}
      onPress={() => navigation.navigate('ParkingTime')}
      style={style}
    />
  );
}
