import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStay } from '../../hooks/useStay';
import { useTrust } from '../../hooks/useTrust';
import { isChosen } from '../../stores/map/parkingTime';
import { space } from '../../theme';
import { describeStay } from '../../utils/wording/conditionWords';
import { trustTags } from '../../utils/wording/spotWords';
import { Tag } from '../ui/Tag';
import { ConditionsLine } from './SpotConditions';

/** Goes round spots that stand under the chip with the time of parking. */
export const ParkingTimeInView = createContext(false);

/**
 * How far to trust a spot, in words and colour, over its conditions unless it is `bare`. It ages
 * while it is on screen, and names the time of parking whenever that is not simply now.
 */
export function TrustBadge({ spot, bare }) {
  // The words are made outside React, so this redraws them when the language changes.
  useTranslation();
  const stay = useStay();
  const trust = useTrust(spot);
  const namesTime = !use(ParkingTimeInView) && isChosen(stay);
  return (
    <>
      <View style={styles.tags}>
        {trustTags(trust, stay.now).map((tag) => (
          <Tag key={tag.icon} {...tag} />
        ))}
        {namesTime && <Tag tone="info" icon="alarm-outline" title={describeStay(stay)} />}
      </View>
      {!bare && <ConditionsLine spot={spot} trust={trust} />}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
