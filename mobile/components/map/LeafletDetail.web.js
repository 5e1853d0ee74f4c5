import { divIcon, layerGroup, marker, polygon, polyline, svg } from 'leaflet';
import { useEffect, useState } from 'react';
import { useMap } from 'react-leaflet';

// Above the tiles and under the pins.
const LABEL_PANE = { name: 'labels', zIndex: 450 };
// How far past the screen shapes are kept during a drag, as a share of the screen.
const RENDERER_PADDING = 0.7;

/** One path for a whole layer. Holes wind against their outlines, so overlapping shapes stay filled. */
function pathOf({ id, shapes, fill, stroke, width }, renderer) {
  const options = {
    renderer,
    className: `shape-${id}`,
    interactive: false,
    smoothFactor: 0,
    stroke: Boolean(stroke),
    color: stroke,
    weight: width ?? 0,
  };
  const parts = shapes.map((shape) => shape.parts);
  return fill
    ? polygon(parts, { ...options, fillColor: fill, fillOpacity: 1, fillRule: 'nonzero' })
    : polyline(parts.flat(), options);
}

function markerOf({ kind, lat, lon, text, angle, size, width, height, colour, halo, plate }) {
  const html = Object.assign(document.createElement('div'), { textContent: text });
  html.dataset.testid = `label-${kind}`;
  Object.assign(html.style, {
    font: `600 ${size}px/${height}px system-ui, sans-serif`,
    color: colour,
    background: plate,
    borderRadius: '4px',
    textAlign: 'center',
    whiteSpace: 'nowrap',
    transform: `rotate(${angle}deg)`,
    ...(halo && { webkitTextStroke: `2.5px ${halo}`, paintOrder: 'stroke' }),
  });
  return marker([lat, lon], {
    icon: divIcon({ html, className: '', iconSize: [width, height] }),
    pane: LABEL_PANE.name,
    interactive: false,
    keyboard: false,
  });
}

/** What `chooseDetail` gives. It takes no taps, and screen readers pass over it. */
export function LeafletDetail({ layers, labels }) {
  const map = useMap();
  const [renderer] = useState(() => svg({ padding: RENDERER_PADDING }));
  const [markers] = useState(() => new Map());

  useEffect(() => {
    const pane = map.getPane(LABEL_PANE.name) ?? map.createPane(LABEL_PANE.name);
    pane.style.zIndex = LABEL_PANE.zIndex;
    for (const one of [pane, map.getPane('overlayPane')]) one.setAttribute('aria-hidden', 'true');
  }, [map]);

  useEffect(() => {
    const group = layerGroup(layers.map((layer) => pathOf(layer, renderer))).addTo(map);
    return () => group.remove();
  }, [map, renderer, layers]);

  // A pan keeps most labels, and making their elements is the dearest part of it.
  useEffect(() => {
    const wanted = new Map(labels.map((label) => [JSON.stringify(label), label]));
    for (const [key, shown] of markers) {
      if (wanted.delete(key)) continue;
      shown.remove();
      markers.delete(key);
    }
    for (const [key, label] of wanted) markers.set(key, markerOf(label).addTo(map));
  }, [map, markers, labels]);

  return null;
}
