import { act, renderHook, waitFor } from '@testing-library/react-native';
import { engine } from '../stores/engine';
import { addSpot, renderApp, restartApp } from '../testing/renderApp';
import { useSpot } from './useSpot';

/** The ids of two spots that are on the disk, and not in memory. */
async function storeSpots() {
  const ids = [55.7, 55.71].map((lat) => addSpot({ lat }).id);
  await renderApp();
  await restartApp();
  return ids;
}

test('rows that appear together share one read', async () => {
  const [one, other] = await storeSpots();
  const readSpots = jest.spyOn(engine, 'readSpots');
  const { result } = renderHook(() => [useSpot(one).spot?.id, useSpot(other).spot?.id]);
  await waitFor(() => expect(result.current).toEqual([one, other]));
  expect(readSpots.mock.calls).toEqual([[[one, other]]]);
  readSpots.mockRestore();
});

test('a spot that is in memory is drawn once', async () => {
  const [id] = await storeSpots();
  await engine.readSpots([id]);
  const drawn = [];
  renderHook(() => drawn.push(useSpot(id).spot.id));
  await act(() => engine.readSpots([id]));
  expect(drawn).toEqual([id]);
});
