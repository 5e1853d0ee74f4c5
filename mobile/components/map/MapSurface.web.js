import 'leaflet/dist/leaflet.css';
import { MOSCOW_BOX } from '@free-parking-map/rules';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { MapContainer, TileLayer, useMapEvents } from 'react-leaflet';
import { MAP_ZOOMS } from '../../utils/map/mapView';
import { LeafletDetail } from './LeafletDetail.web';
import { LeafletMarker } from './LeafletMarker.web';
import { PackLayer } from './PackLayer.web';
import { watchLongPress } from './watchLongPress.web';

const MOVE_SECONDS = 0.35;
// The stacking context keeps Leaflet's panes under the app's own controls.
const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'transparent' };
const TILED_AREA = [
  [MOSCOW_BOX.south, MOSCOW_BOX.west],
  [MOSCOW_BOX.north, MOSCOW_BOX.east],
];
// Turns the tiles' light to dark and keeps their hues.
const NIGHT_FILTER = 'invert(1) hue-rotate(180deg) brightness(2) saturate(0.5)';

function Camera({ ref, label, size, isNight, onReady, onSettle, onPress, onLongPress }) {
  const isCommanded = useRef(false);
  const [announceReady] = useState(() => onReady);
  const map = useMapEvents({
    click: () => onPress(),
    // A long press, or the right button.
    contextmenu: ({ latlng }) => onLongPress({ lat: latlng.lat, lon: latlng.lng }),
    dragstart: () => (isCommanded.current = false),
    moveend() {
      const { lat, lng } = map.getCenter();
      const byGesture = !isCommanded.current;
      isCommanded.current = false;
      onSettle({ lat, lon: lng, zoom: map.getZoom(), byGesture });
    },
  });

  const hold = useEffectEvent((event) =>
    map.fire('contextmenu', { latlng: map.mouseEventToLatLng(event) }),
  );
  useEffect(() => watchLongPress(map.getContainer(), (event) => hold(event)), [map]);

  useEffect(() => {
    announceReady();
  }, [announceReady]);

  useEffect(() => {
    map.getContainer().setAttribute('role', 'region');
    map.getContainer().setAttribute('aria-label', label);
  }, [map, label]);

  useEffect(() => {
    map.getPane('tilePane').style.filter = isNight ? NIGHT_FILTER : '';
  }, [map, isNight]);

  useEffect(() => {
    const wasCommanded = isCommanded.current;
    isCommanded.current = true;
    map.invalidateSize();
    isCommanded.current = wasCommanded;
  }, [map, size]);

  useImperativeHandle(ref, () => ({
    show({ lat, lon, zoom }) {
      isCommanded.current = true;
      // A flight over the whole city would fetch tiles all the way, and a hidden map cannot fly.
      const isNear = map.getSize().x > 0 && map.getBounds().contains([lat, lon]);
      if (isNear) map.flyTo([lat, lon], Math.round(zoom), { duration: MOVE_SECONDS });
      else map.setView([lat, lon], Math.round(zoom), { animate: false });
    },
  }));
  return null;
}

/** It reads no store and no storage: `uriOfFile(path)` resolves with a stored tile's URL, or null. */
export function MapSurface({
  view,
  sources,
  detail,
  drawings,
  uriOfFile,
  onMarkerPress,
  ...camera
}) {
  const { pack, online } = sources;
  return (
    <MapContainer
      center={[view.lat, view.lon]}
      zoom={view.zoom}
      minZoom={MAP_ZOOMS.min}
      maxZoom={MAP_ZOOMS.max}
      zoomControl={false}
      attributionControl={false}
      trackResize={false}
      style={FILL}
    >
      <Camera {...camera} />
      {pack && <PackLayer key={pack.revision} dir={pack.dir} uriOfFile={uriOfFile} />}
      {online && (
        <TileLayer
          // Given a new URL during a flight, Leaflet asks for tiles at a fractional zoom.
          key={`${online.url} ${online.maxZoom}`}
          maxNativeZoom={online.maxZoom}
          maxZoom={MAP_ZOOMS.max}
          url={online.url}
          bounds={TILED_AREA}
          zIndex={2}
          updateWhenZooming={false}
        />
      )}
      <LeafletDetail layers={detail.layers} labels={detail.labels} />
      {drawings.map((drawing) => (
        <LeafletMarker key={drawing.id} drawing={drawing} onPress={onMarkerPress} />
      ))}
    </MapContainer>
  );
}
