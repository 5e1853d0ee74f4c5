import { districtBox } from '@free-parking-map/rules';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { DistrictMap } from '../components/search/DistrictMap';
import { Note } from '../components/spot/Note';
import { SpotList } from '../components/spot/SpotList';
import { OnceSynced } from '../components/sync/OnceSynced';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useDistricts } from '../hooks/useDistricts';
import { useStay } from '../hooks/useStay';
import { usePins } from '../hooks/usePins';
import { openTab } from '../stores/navigation/navigationRef';
import { moveMapWhenShown } from '../stores/map/view';
import { space } from '../theme';
import { mostTrustedFirst } from '../utils/search/districtList';

const AROUND_MAP = {
  // Android would detach the map when it is scrolled out of view, and so leak it.
  removeClippedSubviews: false,
  // Its pull to refresh would take a downward drag from the map, on a list too short to scroll.
  ...(Platform.OS === 'android' && { onRefresh: null }),
};

function DistrictSpots({ district }) {
  const { t } = useTranslation();
  const stay = useStay();
  const allPins = usePins();
  const { id, name, okrug, approximate, polygon } = district;
  const box = useMemo(() => districtBox(district), [district]);
  const pins = useMemo(() => allPins.filter((pin) => pin.districtId === id), [allPins, id]);
  const ids = useMemo(() => mostTrustedFirst(pins, stay).map((pin) => pin.id), [pins, stay]);

  useEffect(() => moveMapWhenShown({ box, outline: polygon }), [box, polygon]);

  const summary = [
    okrug && t('search.okrug', { name: okrug }),
    ids.length > 0 && t('search.spotCount', { count: ids.length }),
  ];
  const header = (
    <View style={styles.header}>
      <DistrictMap key={id} box={box} outline={polygon} pins={pins} />
      {approximate && (
        <Note icon="information-circle-outline">{t('search.district.approximate')}</Note>
      )}
      <SectionTitle>{summary.filter(Boolean).join(' · ')}</SectionTitle>
    </View>
  );
  const empty = (
    <OnceSynced>
      <EmptyState title={t('search.district.empty')} message={t('search.district.emptyDetail')} />
    </OnceSynced>
  );
  const mapButton = (
    <IconButton
      icon="map-outline"
      label={t('search.district.showOnMap')}
      onPress={() => openTab('Map')}
    />
  );
  return (
    <Screen title={name} actions={mapButton} scroll={false}>
      <SpotList ids={ids} header={header} empty={empty} {...AROUND_MAP} />
    </Screen>
  );
}

export function DistrictScreen({ route }) {
  const { t } = useTranslation();
  const district = useDistricts().districts.find(({ id }) => id === route.params.districtId);
  if (district) return <DistrictSpots district={district} />;
  return (
    <Screen title={t('search.tabs.district')}>
      <EmptyState
        icon="map-outline"
        title={t('search.district.unknown')}
        action={{ title: t('search.district.toSearch'), onPress: () => openTab('Search') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
