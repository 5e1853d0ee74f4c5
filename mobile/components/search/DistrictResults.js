import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDistricts } from '../../hooks/useDistricts';
import { listDistricts } from '../../utils/search/findDistricts';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { ResultList } from './ResultList';

export function DistrictResults({ text, onTryAddress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { districts } = useDistricts();
  const sections = useMemo(
    () =>
      listDistricts(districts, text).map(({ okrug, data }) => ({
        key: okrug,
        title: okrug && t('search.okrug', { name: okrug }),
        data,
      })),
    [districts, text, t],
  );

  function open({ id }) {
    Keyboard.dismiss();
    navigation.navigate('District', { districtId: id });
  }

  return (
    <ResultList
      sections={sections}
      renderItem={({ item }) => <Row title={item.name} onPress={() => open(item)} />}
      ListEmptyComponent={
        <EmptyState
          icon="map-outline"
          title={t('search.nothing')}
          action={{ title: t('search.district.asAddress'), onPress: onTryAddress }}
        />
      }
    />
  );
}
