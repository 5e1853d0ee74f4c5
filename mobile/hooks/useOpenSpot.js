import { useEffect } from 'react';
import { watchSpot } from '../stores/trip/spotNews';
import { useSpot } from './useSpot';

/** `useSpot` for a spot that the driver has opened: it is refreshed, with a warning of bad news. */
export function useOpenSpot(id) {
  useEffect(() => (id ? watchSpot(id) : undefined), [id]);
  return useSpot(id);
}
