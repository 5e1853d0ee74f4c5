import { isConfirmation, MINUTE_MS } from '@free-parking-map/rules';
import { i18n } from '../../utils/wording/i18n';
import { withAccount } from '../account/withAccount';
import { useEngineState, writes } from '../engine';
import { showError, showToast } from '../messages/toast';
import { signInStore } from '../persistedStore';
import { forgetSpotTried, noteSpotTried } from './destination';

// Time enough to walk over to the sign and photograph it.
const OFFER_MS = 15 * MINUTE_MS;

const useStore = signInStore({ op: null, reason: null });

/** The check that the driver has just made of this spot, while it has something to offer them. */
export function useLastCheck(spotId) {
  const { op, reason } = useStore();
  const canUndo = useEngineState(({ undoableOpIds }) => undoableOpIds.includes(op?.id));
  const isRecent = useEngineState(({ now }) => now - Date.parse(op?.createdAt) < OFFER_MS);
  if (op?.spotId !== spotId) return null;
  const { verdict } = op.payload;
  return canUndo || (isRecent && !isConfirmation(op.payload)) ? { verdict, reason, canUndo } : null;
}

export function dismissLastCheck() {
  useStore.setState({ op: null });
}

export function checkSpot(spot, verdict) {
  return withAccount(async () => {
    const op = await writes.check(spot, verdict);
    useStore.setState({ op, reason: null });
    if (!isConfirmation(op.payload)) noteSpotTried(spot.id);
  });
}

export function explainLastCheck(reason) {
  const { spotId, payload } = useStore.getState().op;
  return withAccount(async () => {
    await writes.explainDispute({ ...payload, spotId }, reason);
    useStore.setState({ reason });
  });
}

export async function undoLastCheck() {
  const { op } = useStore.getState();
  if (!op) return;
  dismissLastCheck();
  await writes.discard(op.id).then((isUndone) => {
    if (isUndone) forgetSpotTried(op.spotId);
    showToast(i18n.t(isUndone ? 'spot.check.undone' : 'spot.check.tooLate'));
  }, showError);
}
