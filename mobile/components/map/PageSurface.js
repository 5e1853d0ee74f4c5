import { pick } from '@free-parking-map/rules';
import { useEffect, useImperativeHandle, useMemo, useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import LeafletPage from './LeafletPage';

const WEB_VIEW = { containerStyle: StyleSheet.absoluteFill, scrollEnabled: false };

const DRAWN = [
  'id',
  'lat',
  'lon',
  'side',
  'anchorY',
  'opacity',
  'zIndex',
  'label',
  'testID',
  'picture',
];

/** A marker points into the pin index, so only its id crosses. */
const asPlainData = (drawing) => ({
  ...pick(drawing, DRAWN),
  marker: drawing.marker && drawing.id,
});

const useText = (value) => useMemo(() => JSON.stringify(value), [value]);

/**
 * The phone's side of LeafletPage. Each render sends all props across, so the large ones go as
 * text, which the page reads again only when it has changed.
 */
export function PageSurface({
  ref,
  label,
  view,
  sources,
  detail,
  drawings,
  isNight,
  uriOfFile,
  onReady,
  onSettle,
  onPress,
  onLongPress,
  onMarkerPress,
}) {
  // A prop rather than a call, since the page registers its methods only after it is ready.
  const [move, setMove] = useState({ count: 0, target: view });
  const show = (target) => setMove(({ count }) => ({ count: count + 1, target }));
  useImperativeHandle(ref, () => ({ show }));

  const latestView = useRef(view);
  useEffect(() => {
    latestView.current = view;
  });

  // Android may kill the page. Expo would reload the same web view, which Android cannot use again.
  const [kills, countKill] = useReducer((count) => count + 1, 0);

  function becomeReady() {
    show(latestView.current);
    onReady();
  }

  function pressMarker(id) {
    const drawing = drawings.find((one) => one.id === id);
    if (drawing) onMarkerPress(drawing.marker);
  }

  const plainDrawings = useMemo(() => drawings.map(asPlainData), [drawings]);
  return (
    <LeafletPage
      key={kills}
      dom={{ ...WEB_VIEW, onRenderProcessGone: countKill }}
      {...{ label, move, sources, isNight, uriOfFile, onSettle, onPress, onLongPress }}
      layersText={useText(detail.layers)}
      labelsText={useText(detail.labels)}
      drawingsText={useText(plainDrawings)}
      onReady={becomeReady}
      onMarkerPress={pressMarker}
    />
  );
}
