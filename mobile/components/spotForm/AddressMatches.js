import { isInMoscow } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { keyOfPlace, PlaceRow } from '../search/PlaceRow';

const PAUSE_MS = 300;
// More would push the map out of view.
const SHOWN = 3;

/** The places that the address being typed may mean. */
export function AddressMatches({ text, onChoose }) {
  const { t } = useTranslation();
  const [query] = useDebounce(text.trim(), PAUSE_MS);
  const places = usePlaceSearch(query, true).places.filter(isInMoscow).slice(0, SHOWN);
  if (places.length === 0) return null;
  return (
    <View role="group" aria-label={t('adding.address.matches')}>
      {places.map((place) => (
        <PlaceRow key={keyOfPlace(place)} place={place} onPress={() => onChoose(place)} />
      ))}
    </View>
  );
}
