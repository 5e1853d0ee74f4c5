// What people call the columns of a table, or the properties of a point. The first name wins.
const NAMES = {
  lat: ['lat', 'latitude', 'широта', 'y'],
  lon: ['lon', 'lng', 'long', 'longitude', 'долгота', 'x'],
  position: ['coordinates', 'coords', 'latlon', 'latlng', 'координаты', 'широтадолгота', 'wkt'],
  address: ['address', 'адрес', 'адресныйориентир'],
  name: ['name', 'title', 'iconcaption', 'название', 'наименование', 'подпись', 'имя'],
  description: [
    ...['description', 'desc', 'comment', 'cmt', 'note', 'notes'],
    ...['описание', 'комментарий', 'примечание', 'заметка'],
  ],
  kind: ['kind', 'type', 'category', 'тип', 'вид', 'категория'],
  size: [
    ...['size', 'spaces', 'spotsrange', 'capacity', 'carcapacity'],
    ...['мест', 'количествомест', 'количествопарковочныхмест', 'вместимость'],
  ],
};

/** Lower-case letters only, and no remark: "Широта (°)" and "Широта в WGS-84" are "широта". */
export const lettersOf = (text) =>
  text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/\([^()]*\)|(?: в )?wgs|\P{L}/gu, '');

/** The place among `headers` of each field that they name. */
export function findColumns(headers) {
  const given = headers.map(lettersOf);
  return Object.fromEntries(
    Object.entries(NAMES).flatMap(([field, names]) => {
      const name = names.find((one) => given.includes(one));
      return name ? [[field, given.indexOf(name)]] : [];
    }),
  );
}

export const readColumns = (columns, cells) =>
  Object.fromEntries(Object.entries(columns).map(([field, at]) => [field, cells[at] ?? '']));
