import { takeInterruptedPick } from '../../device/imagePicker';
import { persistedStore } from '../persistedStore';

/**
 * Android may close the app behind the camera, and then keeps at best the picture, not its purpose.
 * So `open` notes which screen it is for, and `recovered` waits for that screen.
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

/** At launch, gives the `home` of a pick that was cut short and whether its picture `isKept`, or null. */
export async function recoverInterruptedPick() {
  const { open } = usePhotoPick.getState();
  if (!open) return null;
  const assets = await takeInterruptedPick();
  const isKept = assets.length > 0;
  usePhotoPick.setState({ open: null, recovered: isKept ? { home: open.home, assets } : null });
  return { home: open.home, isKept };
}

export const useHasRecoveredAssets = (home) =>
  usePhotoPick(({ recovered }) => isSameHome(recovered?.home, home));

/** Gives them once, since a screen may have two buttons that add a photo. */
export function takeRecoveredAssets() {
  const assets = usePhotoPick.getState().recovered?.assets ?? [];
  usePhotoPick.setState({ recovered: null });
  return assets;
}
