import XmlBuilder from 'fast-xml-builder';

// XML 1.0 has no way to write these, not even as entities.
const NOT_IN_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true });

const textOf = (text) => text.replace(NOT_IN_XML, ' ');

/** A GPX 1.1 file. Each point is `{ lat, lon, name, description, group }`. */
export function toGpx(points, { creator, time }) {
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': creator,
      metadata: { name: creator, time: new Date(time).toISOString() },
      // The schema fixes this order.
      wpt: points.map(({ lat, lon, name, description, group }) => ({
        '@_lat': lat.toFixed(6),
        '@_lon': lon.toFixed(6),
        name: textOf(name),
        desc: textOf(description),
        type: textOf(group),
      })),
    },
  });
}
