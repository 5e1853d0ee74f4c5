import 'leaflet/dist/leaflet.css';
import { MOSCOW_BOX } from '@free-parking-map/rules';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { MapContainer, TileLayer, useMapEvents } from 'react-leaflet';
import { MAP_ZOOMS } from '../../utils/map/mapView';
import { LeafletMarker } from './LeafletMarker.web';
import { PackLayer } from './PackLayer.web';

const MOVE_SECONDS = 0.35;
// The stacking context keeps Leaflet's panes under the app's own controls.
const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'transparent' };
const TILED_AREA = [
  [MOSCOW_BOX.south, MOSCOW_BOX.west],
  [MOSCOW_BOX.north, MOSCOW_BOX.east],
];

export const canDrawMap = () => true;

function Camera({ ref, label, size, onReady, onSettle, onPress }) {
  const isCommanded = useRef(false);
  const [announceReady] = useState(() => onReady);
  const map = useMapEvents({
    click: onPress,
    dragstart: () => (isCommanded.current = false),
    moveend() {
      const { lat, lng } = map.getCenter();
      const byGesture = !isCommanded.current;
      isCommanded.current = false;
      onSettle({ lat, lon: lng, zoom: map.getZoom(), byGesture });
    },
  });

  useEffect(() => {
    announceReady();
  }, [announceReady]);

  useEffect(() => {
    map.getContainer().setAttribute('role', 'region');
    map.getContainer().setAttribute('aria-label', label);
  }, [map, label]);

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

export function MapSurface({ view, sources, drawings, onMarkerPress, ...camera }) {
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
      {pack && <PackLayer key={pack.key} dir={pack.dir} />}
      {online && (
        <TileLayer
          key={online.key}
          url={online.url}
          bounds={TILED_AREA}
          zIndex={2}
          updateWhenZooming={false}
        />
      )}
      {drawings.map((drawing) => (
        <LeafletMarker key={drawing.id} drawing={drawing} onPress={onMarkerPress} />
      ))}
    </MapContainer>
  );
}
