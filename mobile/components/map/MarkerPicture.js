import { ClusterBubble } from './ClusterBubble';
import { LocationDot } from './LocationDot';
import { Pin } from './Pin';

const PICTURES = { cluster: ClusterBubble, pin: Pin, dot: LocationDot };

/** Shows the `picture` of a drawing. */
export function MarkerPicture({ type, ...props }) {
  const Picture = PICTURES[type];
  return <Picture {...props} />;
}
