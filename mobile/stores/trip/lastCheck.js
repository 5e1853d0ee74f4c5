import { isConfirmation } from '@free-parking-map/rules';
import { create } from 'zustand';
import { withAccount } from '../account/withAccount';
import { i18n } from '../../utils/wording/i18n';
import { useEngineState, writes } from '../engine';
import { showError, showToast } from '../messages/toast';

const useStore = create(() => ({ check: null }));

/** The check that the driver has just made of this spot, while it has something to offer them. */
export function useLastCheck(spotId) {
  const check = useStore((state) => (state.check?.spotId === spotId ? state.check : null));
  const canUndo = useEngineState(({ undoableOpIds }) => undoableOpIds.includes(check?.opId));
  return check && (canUndo || !isConfirmation(check)) ? { ...check, canUndo } : null;
}

export function dismissLastCheck() {
  useStore.setState({ check: null });
}

export function checkSpot(spot, verdict) {
  return withAccount(async () => {
    const { id: opId } = await writes.check(spot, verdict);
    useStore.setState({ check: { spotId: spot.id, opId, verdict } });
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
