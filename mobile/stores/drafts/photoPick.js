import { takeInterruptedPick } from '../../device/imagePicker';
import { navigationRef } from '../navigation/navigationRef';
import { persistedStore } from '../persistedStore';

/**
 * Android may close the app behind the camera, and then keeps the picture but not its purpose. So
 * `open` notes which screen it is for, and `recovered` waits for that screen.
 */
const usePhotoPick = persistedStore(
  'photoPick',
  { open: null, recovered: null },
  { partialize: ({ open }) => ({ open }) },
);

const isSameHome = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Runs `pick` with a note of its `home`: the arguments that navigate to the screen it is for. */
export async function whilePicking(home, pick) {
  usePhotoPick.setState({ open: { home } });
  try {
    return await pick();
  } finally {
    usePhotoPick.setState({ open: null });
  }
}

/** At launch, goes back to the screen whose pick was cut short. Gives false if there is none. */
export async function resumeInterruptedPick() {
  const { open } = usePhotoPick.getState();
  if (!open) return false;
  const assets = await takeInterruptedPick();
  const isResumed = assets.length > 0;
  usePhotoPick.setState({ open: null, recovered: isResumed ? { home: open.home, assets } : null });
  if (isResumed) navigationRef.navigate(...open.home);
  return isResumed;
}

export const useHasRecoveredAssets = (home) =>
  usePhotoPick(({ recovered }) => isSameHome(recovered?.home, home));

/** Gives them once, since a screen may have two buttons that add a photo. */
export function takeRecoveredAssets() {
  const assets = usePhotoPick.getState().recovered?.assets ?? [];
  usePhotoPick.setState({ recovered: null });
  return assets;
}
