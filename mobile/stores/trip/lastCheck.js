import { isConfirmation } from '@free-parking-map/rules';
import { create } from 'zustand';
import { withAccount } from '../account/withAccount';
import { i18n } from '../../utils/wording/i18n';
import { writes } from '../engine';
import { showError, showToast } from '../messages/toast';

// The queue holds a check back for a little longer than this.
const UNDO_MS = 5000;

const useStore = create(() => ({ check: null }));

/** The check that the driver has just made of this spot, while it has something to offer them. */
export const useLastCheck = (spotId) =>
  useStore(({ check }) => (check?.spotId === spotId ? check : null));

export function dismissLastCheck() {
  useStore.setState({ check: null });
}

function endUndo(opId) {
  const { check } = useStore.getState();
  if (check?.opId !== opId) return;
  useStore.setState({ check: isConfirmation(check) ? null : { ...check, canUndo: false } });
}

export function checkSpot(spot, verdict) {
  return withAccount(async () => {
    const { id: opId } = await writes.check(spot, verdict);
    useStore.setState({ check: { spotId: spot.id, opId, verdict, canUndo: true } });
    setTimeout(() => endUndo(opId), UNDO_MS);
  });
}

export async function undoCheck({ opId }) {
  dismissLastCheck();
  await writes
    .discard(opId)
    .then(
      (isUndone) => showToast(i18n.t(isUndone ? 'spot.check.undone' : 'spot.check.tooLate')),
      showError,
    );
}
