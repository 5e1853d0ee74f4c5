import { canChangeSpot } from '@free-parking-map/rules';
import { useSession } from '../stores/account/session';

export const useCanChangeSpot = (spot) =>
  useSession((session) => Boolean(spot) && canChangeSpot(spot, session));
