import { useEngineState } from '../stores/engine';
import { driverName } from '../utils/wording/driverWords';

/** Who added a spot. The driver's own new name shows before it has been sent. */
export function useAuthorName({ authorId, authorName }) {
  return driverName(
    useEngineState(({ profile }) => (profile?.id === authorId ? profile.displayName : authorName)),
  );
}
