import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useAddressSearch } from '../../hooks/useAddressSearch';
import { openSpot } from '../../stores/navigation/openSpot';
import { showOnMap } from '../../stores/map/view';
import { MAP_ZOOMS } from '../../utils/map/mapView';
import { Note } from '../spot/Note';
import { ListedSpot } from '../spot/SpotList';
import { EmptyState, Loading } from '../ui/EmptyState';
import { keyOfPlace, PlaceRow } from './PlaceRow';
import { ResultList } from './ResultList';

const DEBOUNCE_MS = 250;
const SHORTEST_QUERY = 2;

function showPlace({ address, lat, lon }) {
  Keyboard.dismiss();
  showOnMap({ lat, lon, zoom: MAP_ZOOMS.street, label: address });
}

function showSpot({ id }) {
  Keyboard.dismiss();
  openSpot(id);
}

export function AddressResults({ text }) {
  const { t } = useTranslation();
  const typed = text.length >= SHORTEST_QUERY ? text : '';
  const [settled] = useDebounce(typed, DEBOUNCE_MS);
  const query = typed && settled;
  const { places, spots, isLoading, isSavedOnly, hasSavedHouses } = useAddressSearch(
    query,
    useIsFocused(),
  );

  const sections = [
    {
      key: 'places',
      title: t('search.places'),
      data: places,
      keyExtractor: keyOfPlace,
      renderItem: ({ item }) => <PlaceRow place={item} onPress={() => showPlace(item)} />,
    },
    {
      key: 'spots',
      title: t('search.spots'),
      data: spots,
      renderItem: ({ item }) => <ListedSpot spotId={item.id} onPress={showSpot} />,
    },
  ];

  let empty = <EmptyState icon="search-outline" title={t('search.nothing')} />;
  if (!typed) {
    empty = (
      <EmptyState
        icon="search-outline"
        title={t('search.prompt')}
        message={t('search.promptDetail')}
      />
    );
  } else if (isLoading || typed !== query) {
    empty = <Loading />;
  }

  let header = null;
  const savedOnly = `${t('search.savedOnly')}${hasSavedHouses ? '' : ` ${t('search.noHouses')}`}`;
  if (isSavedOnly) header = <Note icon="cloud-offline-outline">{savedOnly}</Note>;
  // Saved spots show at once, and the server's addresses come in above them.
  else if (isLoading && spots.length > 0) header = <Loading />;

  return (
    <ResultList
      sections={sections.filter(({ data }) => data.length > 0)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
