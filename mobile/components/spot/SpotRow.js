import { useTranslation } from 'react-i18next';
import { openSpot } from '../../stores/navigation/openSpot';
import { describeSpot } from '../../utils/wording/spotWords';
import { kindIcon } from './kindIcon';
import { RowWithStatus } from './RowWithStatus';
import { TrustBadge } from './TrustBadge';

/** A spot in a list, with its distance from `from` if that is given. */
export function SpotRow({ spot, from, onPress = () => openSpot(spot.id) }) {
  // The words are made outside React, so this redraws them when the language changes.
  useTranslation();
  return (
    <RowWithStatus
      item={spot}
      icon={kindIcon(spot.kind)}
      title={spot.address}
      detail={describeSpot(spot, from)}
      onPress={() => onPress(spot)}
    >
      <TrustBadge spot={spot} />
    </RowWithStatus>
  );
}
