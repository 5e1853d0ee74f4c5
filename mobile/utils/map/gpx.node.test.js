import { toGpx } from './gpx';

test("a driver's text stays text, and what XML cannot hold is left out", () => {
  const name = '</name><wpt lat="0"/> & ]]> <!-- 🚗';
  const point = { lat: 55.75, lon: 37.6, name, description: 'a\u0001b\uFFFF&amp;', group: 'Work' };
  const text = toGpx([point], { creator: 'Map', time: 0 });
  expect(text.replace(/\n */g, '')).toBe(
    '<?xml version="1.0" encoding="UTF-8"?>' +
      '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Map">' +
      '<metadata><name>Map</name><time>1970-01-01T00:00:00.000Z</time></metadata>' +
      '<wpt lat="55.750000" lon="37.600000">' +
      '<name>&lt;/name&gt;&lt;wpt lat=&quot;0&quot;/&gt; &amp; ]]&gt; &lt;!-- 🚗</name>' +
      '<desc>a b &amp;amp;</desc><type>Work</type></wpt></gpx>',
  );
});
