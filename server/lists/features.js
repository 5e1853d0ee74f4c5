import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { SetupError } from '../config.js';
import { findColumns, readColumns } from './columns.js';

function pointsIn(geometry) {
  if (geometry?.type === 'Point') return [geometry.coordinates];
  if (geometry?.type === 'MultiPoint') return [...(geometry.coordinates ?? [])];
  return geometry?.geometries?.flatMap(pointsIn) ?? [];
}

// togeojson wraps a description that holds markup as `{ value }`.
const textOf = (property) => {
  const value = property?.value ?? property;
  return ['string', 'number'].includes(typeof value) ? String(value) : '';
};

/** A line or an area has no one position, and so gives none. */
function readFeature(feature, index) {
  const properties = Object.entries(feature?.properties ?? {}).filter(([, value]) => textOf(value));
  const columns = findColumns(properties.map(([name]) => name));
  const cells = properties.map(([, value]) => textOf(value));
  const points = pointsIn(feature?.geometry);
  const position = points.length === 1 ? `${points[0]?.[1]}; ${points[0]?.[0]}` : '';
  return { ...readColumns(columns, cells), row: index + 1, position };
}

export function readGeoJson(text) {
  const json = JSON.parse(text);
  const loose = [json].flat();
  const features = loose[0]?.type === 'Feature' ? loose : json?.features;
  if (!Array.isArray(features)) throw new SetupError('It is JSON, but has no GeoJSON features.');
  return features.map(readFeature);
}

const parseXml = (text) =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');

export function readKml(text) {
  const { features } = kml(parseXml(text));
  const places = features.filter(
    ({ properties }) => properties['@geometry-type'] !== 'networklink',
  );
  if (places.length === 0 && features.length > 0) {
    throw new SetupError('It only links to a map online. Export the places themselves.');
  }
  return places.map(readFeature);
}

export function readGpx(text) {
  const document = parseXml(text);
  // togeojson drops a waypoint whose position it cannot read, so ours are read here, and it gets zeros.
  const positions = Array.from(document.getElementsByTagName('wpt'), (waypoint) => {
    const position = `${waypoint.getAttribute('lat')}; ${waypoint.getAttribute('lon')}`;
    for (const axis of ['lat', 'lon']) waypoint.setAttribute(axis, '0');
    return position;
  });
  const { features } = gpx(document);
  // Tracks and routes come first.
  const first = features.length - positions.length;
  return features.map((feature, at) => ({
    ...readFeature(feature, at),
    position: positions[at - first] ?? '',
  }));
}
