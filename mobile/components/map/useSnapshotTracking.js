import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const SNAPSHOT_MS = 500;

/**
 * A marker's `tracksViewChanges`. Android shows a snapshot of a marker's views, and takes one every
 * frame while it tracks them, so it tracks them only until they are laid out.
 */
export function useSnapshotTracking(hasViews) {
  const [isTracking, setTracking] = useState(Platform.OS === 'android' && hasViews);
  useEffect(() => {
    if (!isTracking) return undefined;
    const timer = setTimeout(setTracking, SNAPSHOT_MS, false);
    return () => clearTimeout(timer);
  }, [isTracking]);
  return isTracking;
}
