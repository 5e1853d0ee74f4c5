import { navigationRef } from './navigationRef';

export function openSpot(spotId) {
  navigationRef.navigate('SpotDetail', { spotId });
}
