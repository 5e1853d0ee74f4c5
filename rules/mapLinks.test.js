import { parseCoordinates } from './coordinates.js';

// Each link's target is 55.75, 37.61. Its view and its route's start are elsewhere.
const TARGET = { position: { lat: expect.closeTo(55.75, 5), lon: expect.closeTo(37.61, 5) } };
const lines = (text) => text.trim().split(/\n\s*/);

const WITH_POSITION = lines(`
  https://yandex.ru/maps/213/moscow/?ll=37.5%2C55.7&mode=routes&rtext=~55.75%2C37.61&z=11
  https://yandex.com/maps/?rtext=55.7,37.5~55.71,37.52~55.75,37.61&ll=37.5,55.7
  https://yandex.ru/maps/?ll=37.5,55.7&pt=37.61,55.75,pm2rdm
  https://yandex.ru/maps/?ll=37.5,55.7&mode=search&text=55.75%2C%2037.61
  https://yandex.ru/maps/?ll=37.5,55.7&poi%5Bpoint%5D=37.61%2C55.75&poi%5Buri%5D=ymapsbm1
  yandex.ru/maps/?ll=37.61,55.75
  yandexnavi://build_route_on_map?lat_from=55.7&lon_from=37.5&lon_to=37.61&lat_to=55.75
  yandexnavi://show_point_on_map?lat=55.75&lon=37.61&zoom=12
  https://2gis.ru/moscow/directions/points/37.5%2C55.7%3B450%7C37.61%2C55.75%3B451?m=37.5%2C55.7%2F12
  https://2gis.ru/moscow/directions/tab/car/points/%7C37.61%2C55.75
  https://2gis.ru/moscow/search/кафе/firm/4504127908/37.61%2C55.75?m=37.5%2C55.7%2F16
  https://2gis.ru/moscow?m=37.61%2C55.75%2F16
  dgis://2gis.ru/routeSearch/rsType/car/from/37.5,55.7/to/37.61,55.75
  https://www.google.com/maps/dir/55.7,37.5/55.75,37.61/@55.72,37.55,13z
  https://www.google.com/maps/dir/'55.7,37.5'/'55.75,37.61'/@55.72,37.55,13z
  https://www.google.com/maps/dir//55.75,+37.61/
  https://www.google.com/maps/dir/A/B/@55.7,37.5,9z/data=!4m9!1m5!1m1!1s0x1!2m2!1d37.5!2d55.7!1m5!1m1!1s0x2!2m2!1d37.61!2d55.75!3e0
  https://www.google.com/maps/dir/?api=1&origin=55.7,37.5&destination=55.75%2C37.61
  https://www.google.ru/maps/place/55%C2%B045'00.0%22N+37%C2%B036'36.0%22E/@55.7,37.5,17z
  https://www.google.com/maps/search/55.75,+37.61?entry=tts
  https://maps.google.com/?ll=55.7,37.5&q=55.75,37.61&z=12
  https://maps.google.com/maps?q=loc:55.75,37.61+(Home)
  https://maps.google.com/maps?saddr=55.7,37.5&daddr=55.71,37.52+to:55.75,37.61
  https://maps.google.com/?q=55.75, 37.61
  google.navigation:q=55.75,37.61
  maps://?saddr=55.7,37.5&daddr=55.75,37.61
  https://maps.apple.com/?sll=55.7,37.5&q=55.75,37.61
  https://maps.apple.com/place?address=Moscow&coordinate=55.75,37.61&name=Pin
  https://maps.apple.com/directions?source=55.7,37.5&destination=55.75,37.61
  https://www.openstreetmap.org/?mlat=55.75&mlon=37.61#map=14/55.7/37.5
  https://www.openstreetmap.org/directions?route=55.7%2C37.5%3B55.75%2C37.61#map=12/55.7/37.5
  https://osm.org/#map=17/55.75/37.61&layers=N
  https://osmand.net/map?pin=55.75,37.61#14/55.7/37.5
  https://osmand.net/map/navigate/?start=55.7,37.5&end=55.75,37.61&profile=car#12/55.7/37.5
  https://osmand.net/go?lat=55.75&lon=37.61&z=16
  geo:55.7,37.5?q=55.75,37.61(Двор)
  geo:55.75,37.61;u=35
  geo:55.75, 37.61
  geo:55.75,37.61(Двор)
  geo:55.75,37.61?z=17&q=(Двор)
  geo:55.7,37.5?q=55.75+37.61
`);

test.each(WITH_POSITION)('reads %s, alone and in a message', (link) => {
  expect(parseCoordinates(link)).toEqual(TARGET);
  expect(parseCoordinates(`Кафе «Дом 5», 1 этаж\n${link}\nЖду к 19.30`)).toEqual(TARGET);
  expect(parseCoordinates(`Я тут (${link}).`)).toEqual(TARGET);
});

test.each(
  lines(`
    https://go.2gis.com/abc12
    https://maps.app.goo.gl/AbCd
    https://maps.apple/p/AbCd
    https://osm.org/go/0t2bs--
    https://yandex.ru/maps/?ll=37.5,55.7&rtext=Арбат~Тверская
    https://yandex.ru/maps/?ll=37.5,55.7&rtext=55.7,37.5~
    https://yandex.ru/maps/?ll=37.5,55.7&rtext=55.7,37.5
    https://yandex.ru/maps/?ll=37.5,55.7&mode=poi&poi%5Buri%5D=ymapsbm1
    https://yandex.ru/maps/?ll=37.5,55.7&um=constructor%3Aabc
    https://yandex.ru/maps/org/kafe/1234/?ll=37.5,55.7&z=11
    https://yandex.ru/maps/?ll=37.5,55.7&text=Тверская%207
    https://yandex.ru/maps/?pt=37.5,55.7~37.61,55.75
    https://2gis.ru/moscow/firm/4504127908?m=37.5%2C55.7%2F11
    https://2gis.ru/moscow/directions/points/37.5%2C55.7%7C?m=37.5%2C55.7%2F11
    https://2gis.ru/moscow/branches/4504136?m=37.5%2C55.7%2F11
    https://2gis.ru/routeSearch/rsType/car/from/37.5,55.7
    https://www.google.com/maps/dir/55.7,37.5/Kremlin/@55.7,37.5,14z
    https://www.google.com/maps/dir/55.7,37.5//@55.7,37.5,14z
    https://www.google.com/maps/dir/A/B/data=!4m8!1m5!1m1!1s0x1!2m2!1d37.5!2d55.7!1m0
    https://www.google.com/maps/place/Kremlin/@55.7,37.5,12z
    https://maps.google.com/?ll=55.7,37.5&q=Kremlin
    https://maps.google.com/?q=12+5
    https://maps.apple.com/?saddr=55.7,37.5&daddr=Kremlin
    https://www.openstreetmap.org/way/123#map=12/55.7/37.5
    https://www.openstreetmap.org/directions?route=55.7%2C37.5#map=12/55.7/37.5
    https://osmand.net/map?start=55.7,37.5#12/55.7/37.5
    https://example.org/?from=google.com&q=55.7000,37.5000
    https://yandex.ru/maps/?text=%E0%A4%A
    geo:0,0?q=Kremlin
    geo:0.0,0.0?q=Kremlin
    https://yandex.ru/maps/213/moscow/streets/arbat/?ll=37.5,55.7
    https://www.google.com/maps/@55.7,37.5,12z/data=!4m2!3m1!1s0x46b5:0x12
    https://www.google.com/maps/d/viewer?mid=abc&ll=55.7,37.5&z=11
  `),
)('finds no position for the target of %s', (link) => {
  expect(parseCoordinates(link)).toEqual({ problem: 'link' });
});

test.each(['geo:55.75,37.61?q=Кафе', 'geo:55.75,37.61?z=11&q=Тверская+7', 'geo:55.75,37.61?q=12'])(
  'only offers the point of %s, which searches around it',
  (link) => {
    expect(parseCoordinates(link)).toEqual({
      problem: 'searchCentre',
      suggestion: TARGET.position,
    });
  },
);

test('a short link gives way to a position beside it', () => {
  expect(parseCoordinates('55.750000, 37.610000 https://yandex.ru/maps/-/CDabc')).toEqual(TARGET);
  expect(parseCoordinates('https://osm.org/go/0t2bs geo:55.75,37.61')).toEqual(TARGET);
});
