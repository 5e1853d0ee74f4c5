import { useSpots } from './useSpots';

export function useSpot(id) {
  const { spots, loading } = useSpots(id ? [id] : []);
  return { spot: spots[0] ?? null, loading };
}
