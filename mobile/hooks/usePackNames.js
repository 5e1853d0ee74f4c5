import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { pack } from '../stores/map/pack';

const NO_NAMES = [];

/** The downloaded street and metro names, as `{ name, kind, lat, lon }`. */
export function usePackNames() {
  const version = useStore(pack.store, ({ installed }) => installed?.version);
  const { data } = useQuery({
    queryKey: ['packNames', version],
    queryFn: () => pack.readNames(version),
    enabled: Boolean(version),
    staleTime: Infinity,
  });
  return data ?? NO_NAMES;
}
