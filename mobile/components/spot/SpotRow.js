import { useTranslation } from 'react-i18next';
import { openSpot } from '../../stores/navigation/openSpot';
import { describeSpot } from '../../utils/wording/spotWords';
import { kindIcon } from './kindIcon';
import { RowWithStatus } from './RowWithStatus';
import { TrustBadge } from './TrustBadge';

/** A spot in a list, with its distance from `from` if that is given, under the driver's `name` for it. */
export function SpotRow({ spot, from, name, action, children, onPress = () => openSpot(spot.id) }) {
  // The words are made outside React, so this redraws them when the language changes.
  useTranslation();
  return (
    <RowWithStatus
      item={spot}
      icon={kindIcon(spot.kind)}
      title={name ?? spot.address}
      action={action}
      detail={[name && spot.address, describeSpot(spot, from)].filter(Boolean).join('\n')}
      onPress={() => onPress(spot)}
    >
      {children}
      <TrustBadge spot={spot} />
    </RowWithStatus>
  );
}
