import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { placeOf, spotOfPoint } from './listedSpot.js';
import { LIST_LIMITS, readList } from './readList.js';

let directory;
beforeAll(async () => (directory = await mkdtemp(path.join(os.tmpdir(), 'free-parking-list-'))));
afterAll(() => rm(directory, { recursive: true }));

async function read(name, content, encoding) {
  await writeFile(path.join(directory, name), content);
  return readList(path.join(directory, name), encoding);
}

const spotOf = (point, address = null) => spotOfPoint(point, placeOf(point), async () => address);
const fieldsOf = (points) => Promise.all(points.map(async (one) => (await spotOf(one)).fields));

const PLAIN = { kind: 'other', conditions: {} };
const SPOTS = [
  { lat: 55.7312, lon: 37.5874, address: 'Кленовая, 3', description: 'Арка; 5 мест', ...PLAIN },
  { lat: 55.74, lon: 37.6, address: 'Ёлочная, 7', description: '', ...PLAIN },
];

const CSV = `lat,lon,address,description
55.7312,37.5874,"Кленовая, 3",Арка; 5 мест
55.74,37.6,"Ёлочная, 7",
`;
const KML = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Список</name><Folder>
<Placemark><name>Кленовая, 3</name>
<description><![CDATA[<img src="a.jpg"/><b>Арка</b>;&nbsp;<a href="https://example.org">5 мест</a><script>x()</script>]]></description>
<Point><coordinates>
  37.5874,55.7312,0
</coordinates></Point></Placemark>
<Placemark><name>Ёлочная, 7</name><Point><coordinates>37.6,55.74</coordinates></Point></Placemark>
</Folder></Document></kml>`;
const feature = ({ lat, lon }, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});
const collection = (features) => JSON.stringify({ type: 'FeatureCollection', features });

test.each([
  ['clean.csv', CSV],
  ['exponents.csv', CSV.replace('55.7312,37.5874', '5.57312E+01,３７.５８７４')],
  ['bom-and-crlf.CSV', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  [
    'russian-excel.csv',
    'Парковки, список "для своих";;;\n;;;\n Адрес ;ШИРОТА (WGS 84);Долгота;Описание\n' +
      'Кленовая, 3;55,7312;37,5874;"Арка; 5 мест"\n;;;\n\n Ёлочная,  7 ;55,74;37,6\n',
  ],
  [
    'open-data.csv',
    'ID;Адресный ориентир;Долгота в WGS-84;Latitude_WGS84;Примечание\n' +
      '1;Кленовая, 3;37.5874;55.7312;"Арка; 5 мест"\n2;Ёлочная, 7;37.6;55.74;',
  ],
  ['features.json', JSON.stringify(SPOTS.map((one) => feature(one, one)))],
  [
    'yandex.csv',
    '"Широта";"Долгота";"Описание";"Подпись";"Номер метки"\n' +
      '55.7312;37.5874;"Арка; 5 мест";"Кленовая, 3";1\n55.74;37.6;"";"Ёлочная, 7";2',
  ],
  [
    'google.csv',
    'WKT,name,description\n"POINT (37.5874 55.7312)","Кленовая, 3",Арка; 5 мест\n' +
      '"POINT (37.6 55.74)","Ёлочная, 7",',
  ],
  [
    'one-column.tsv',
    'Координаты\tАдрес\tЗаметка\n55.7312, 37.5874\tКленовая, 3\tАрка; 5 мест\n55,74 37,6\tЁлочная, 7',
  ],
  [
    'yandex.geojson',
    collection(
      SPOTS.map((one) => feature(one, { iconCaption: one.address, description: one.description })),
    ),
  ],
  ['google.kml', KML],
  ['google.kmz', zipSync({ 'doc.kml': strToU8(KML), 'images/icon.png': new Uint8Array(3) })],
  [
    'bookmarks.gpx',
    `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
     <wpt lat="55.7312" lon="37.5874"><name>Кленовая, 3</name><desc>Арка; 5 мест</desc><type>Parking</type></wpt>
     <wpt lat="55.74" lon="37.6"><name>Ёлочная, 7</name></wpt></gpx>`,
  ],
])('%s gives the same spots', async (name, content) => {
  expect(await fieldsOf(await read(name, content))).toEqual(SPOTS);
});

test('another encoding is refused until it is named', async () => {
  const bytes = Buffer.from(`\ufeff${CSV}`, 'utf16le');
  await expect(read('unicode.txt', bytes)).rejects.toThrow('--encoding utf-16le');
  expect(await fieldsOf(await read('unicode.txt', bytes, 'utf-16le'))).toEqual(SPOTS);
});

test.each([
  ['commas.csv', 'lat,lon\n55.7,37.6\n55,73,37,58', 'Row 3 has 4 values under 2 headers'],
  ['no-header.csv', '55.7,37.6', 'No row names the columns of the position'],
  ['twice.csv', 'lat,lon,Lat\n55.7,37.6,55.8', 'Two columns are called "lat"'],
  ['open-quote.csv', 'lat,lon,name\n55.7,37.6,"Двор\n55.8,37.7,Арка', 'Quote Not Closed'],
  ['empty.csv', 'lat,lon\n', 'holds no places'],
  ['other.json', '[1]', 'no GeoJSON features'],
  ['cut.geojson', collection([feature(SPOTS[0])]).slice(0, -9), 'JSON'],
  ['cut.kml', KML.replace('</Folder></Document></kml>', ''), 'unclosed'],
  [
    'link.kml',
    '<kml><NetworkLink><Link><href>other.kml</href></Link></NetworkLink></kml>',
    'only links',
  ],
  ['photos.kmz', zipSync({ 'a.jpg': new Uint8Array(3) }), 'holds no .kml'],
  ['sheet.xlsx', '', 'Save it as CSV'],
])('%s is refused with its cause', async (name, content, cause) => {
  await expect(read(name, content)).rejects.toThrow(cause);
});

test('a file past the limit is refused unread, and an archive unpacked', async () => {
  const file = path.join(directory, 'huge.csv');
  await writeFile(file, '');
  await truncate(file, LIST_LIMITS.bytes + 1);
  await expect(readList(file)).rejects.toThrow('over 50 MB');
  // The archive's directory claims the size, and the reader goes no further.
  const archive = Buffer.from(zipSync({ 'doc.kml': strToU8(KML) }, { level: 0 }));
  archive.writeUInt32LE(LIST_LIMITS.bytes + 1, archive.lastIndexOf('PK\x01\x02') + 24);
  await expect(read('huge.kmz', archive)).rejects.toThrow('over 50 MB');
});

test.each([
  ['', 'no position'],
  ['там; тут', 'no position'],
  ['59.9; 30.3', 'outside Moscow'],
  ['37.6; 55.7', 'outside Moscow: latitude and longitude look swapped'],
])('the position "%s" is skipped: %s', (position, reason) => {
  expect(placeOf({ position })).toEqual({ reason });
});

test('a line has no position, and keeps its number', async () => {
  const line = { type: 'Feature', geometry: { type: 'LineString', coordinates: [[37.6, 55.7]] } };
  const empty = { type: 'Feature', geometry: { type: 'MultiPoint' } };
  const points = await read('line.geojson', collection([line, null, feature(SPOTS[0]), empty]));
  expect(points.map((point) => [point.row, placeOf(point).reason])).toEqual([
    [1, 'no position'],
    [2, 'no position'],
    [3, undefined],
    [4, 'no position'],
  ]);
});

test('a track, and a waypoint with no position, are reported too', async () => {
  const points = await read(
    'gaps.gpx',
    `<gpx><wpt><name>Нигде</name></wpt><wpt lat="55,74" lon="37,6"/>
     <trk><trkseg><trkpt lat="55.7" lon="37.6"/><trkpt lat="55.8" lon="37.6"/></trkseg></trk></gpx>`,
  );
  const none = { reason: 'no position' };
  expect(points.map(placeOf)).toEqual([none, none, { lat: 55.74, lon: 37.6 }]);
});

test('a missing address comes from the geocoder, else the name, else the coordinates', async () => {
  const point = { position: '55.74; 37.6', name: 'За аркой' };
  expect((await spotOf(point, 'Ёлочная, 7')).fields).toMatchObject({
    address: 'Ёлочная, 7',
    description: 'За аркой',
  });
  expect((await spotOf(point)).fields).toMatchObject({ address: 'За аркой', description: '' });
  expect((await spotOf({ ...point, name: ' \u200d\u3164' })).fields.address).toBe(
    '55.74000, 37.60000',
  );
});

test('kinds and sizes are read in both languages, and long text is shortened openly', async () => {
  const description = `до <2 часов\0 & ${'🙂'.repeat(600)}`;
  const point = { position: '55.74; 37.6', kind: ' У МЕТРО', size: '5–10 мест', description };
  const { fields, remarks } = await spotOf(point);
  expect(fields).toMatchObject({ kind: 'metro', conditions: { size: '5-10' } });
  expect(fields.description).toMatch(/^до <2 часов & (🙂){485}…$/u);
  expect(remarks).toContain('description shortened');
});

test.each([
  ['5', '1-5'],
  ['около 12 машин', '10-20'],
  ['6–8', '5-10'],
  ['21', '20+'],
  ['20+', '20+'],
  ['более 20', '20+'],
  ['0', undefined],
  ['1,5', undefined],
  ['3-30', undefined],
  ['много', undefined],
])('the size "%s" is %s', async (size, expected) => {
  expect((await spotOf({ position: '55.74; 37.6', size })).fields.conditions.size).toBe(expected);
});

test.each(['Въезд A<B, платно до 20:00', 'За H&M &copy-центр'])(
  '"%s" is no markup, and stays whole',
  async (description) => {
    expect((await spotOf({ position: '55.74; 37.6', description })).fields).toMatchObject({
      description,
    });
  },
);

test('a position that a spreadsheet has rounded is remarked on', async () => {
  const points = await read(
    'rounded.csv',
    'lat;lon\n5,57E+01;3,76E+01\n55,73;37,59\n55,73;37,5874',
  );
  const remarks = await Promise.all(points.map(async (point) => (await spotOf(point)).remarks));
  expect(remarks).toEqual([
    [expect.stringMatching(/rounded/)],
    [expect.stringMatching(/rounded/)],
    [],
  ]);
});
