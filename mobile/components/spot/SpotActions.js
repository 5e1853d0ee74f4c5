import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanChangeSpot } from '../../hooks/useCanChangeSpot';
import { useModeratorOptions } from '../../hooks/useModeratorOptions';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { goBack } from '../../stores/navigation/navigationRef';
import { withAccount } from '../../stores/account/withAccount';
import { choose, confirm } from '../../stores/messages/dialog';
import { showOnMap } from '../../stores/map/view';
import { writes } from '../../stores/engine';
import { showToast } from '../../stores/messages/toast';
import { chooseNavigator } from '../../stores/trip/trip';
import { IconButton } from '../ui/IconButton';
import { FavouriteButton } from './FavouriteButton';

function MenuButton({ spot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChange = useCanChangeSpot(spot);
  const moderatorOptions = useModeratorOptions('spot', spot);
  const { id: spotId, lat, lon } = spot;

  async function remove() {
    const isSure = await confirm({
      title: t('spot.menu.deleteQuestion'),
      message: t('spot.menu.deleteDetail'),
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    await writes.deleteSpot(spotId);
    goBack();
    showToast(t('spot.menu.deleted'));
  }

  const edit = () => navigation.navigate('SpotForm', { spotId });
  const report = () =>
    navigation.navigate('Report', { targetType: 'spot', targetId: spotId, spotId });
  const option = (name, icon, value) => ({ title: t(`spot.menu.${name}`), icon, value });
  const options = [
    option('showOnMap', 'map-outline', () => showOnMap({ lat, lon, spotId })),
    option('changeNavigator', 'navigate-outline', chooseNavigator),
    ...(canChange
      ? [
          option('edit', 'pencil-outline', edit),
          { ...option('delete', 'trash-outline', () => withAccount(remove)), destructive: true },
        ]
      : [option('report', 'flag-outline', () => withAccount(report))]),
    ...moderatorOptions,
  ];
  const open = useOneAtATime(async () => {
    const act = await choose({ title: t('spot.title'), options });
    act?.();
  });

  return <IconButton icon="ellipsis-horizontal" label={t('spot.menu.open')} onPress={open} />;
}

/** The heart and the menu in Spot detail's header. */
export function SpotActions({ spot }) {
  return (
    <>
      <FavouriteButton spotId={spot.id} />
      <MenuButton spot={spot} />
    </>
  );
}
