import { canChangeSpot } from '@free-parking-map/rules';
import { useSession } from '../stores/account/session';

export const useCanChangeSpot = (spot) =>
  useSession(({ accountId: id, role }) => Boolean(spot) && canChangeSpot(spot, { id, role }));
