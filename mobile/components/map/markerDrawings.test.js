import { i18n } from '../../utils/wording/i18n';
import { createMarkerDrawer } from './markerDrawings';

const PIN = { id: 'pin', lat: 55.7, lon: 37.6, kind: 'street', state: 'fresh', selected: false };
const CLUSTER = { id: 12, lat: 55.8, lon: 37.5, count: 7, disputed: 0 };

test('markers that are grouped anew, and look the same, keep their drawings', () => {
  const draw = createMarkerDrawer(i18n.t);
  const [pin, cluster] = draw([PIN, CLUSTER]);
  const again = draw([{ ...CLUSTER }, { ...PIN }]);
  expect(again[0]).toBe(cluster);
  expect(again[1]).toBe(pin);
});

test.each([
  [{ state: 'disputed' }, PIN],
  [{ selected: true }, PIN],
  [{ suggested: true }, PIN],
  [{ unsent: true }, PIN],
  [{ kind: 'park' }, PIN],
  [{ lat: 55.71 }, PIN],
  [{ lon: 37.61 }, PIN],
  [{ count: 8 }, CLUSTER],
  [{ disputed: 1 }, CLUSTER],
])('a marker that changes to %j is drawn again', (change, marker) => {
  const draw = createMarkerDrawer(i18n.t);
  draw([marker]);
  const changed = [{ ...marker, ...change }];
  expect(draw(changed)).toEqual(createMarkerDrawer(i18n.t)(changed));
});
