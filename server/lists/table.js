import { parse } from 'csv-parse/sync';
import { SetupError } from '../config.js';
import { findColumns, lettersOf, readColumns } from './columns.js';

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_WITHIN_ROWS = 20;
const AS_PEOPLE_SAVE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

// Google My Maps exports a position this way, longitude first.
const WKT_POINT = /^point\s*z?\s*\(\s*(\S+)\s+([^\s)]+)[^)]*\)$/i;

const isFilled = (cell) => cell.trim() !== '';

/** The header is the first row that names a position, so a title may stand above it. */
function findHeader(text) {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...AS_PEOPLE_SAVE,
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    }).map((names, index) => ({ delimiter, index, names, columns: findColumns(names) })),
  )
    .filter(({ columns }) => ('lat' in columns && 'lon' in columns) || 'position' in columns)
    .sort((one, other) => Object.keys(other.columns).length - Object.keys(one.columns).length);
  if (!header) {
    throw new SetupError(
      'No row names the columns of the position. Call them "lat" and "lon", «Широта» and ' +
        '«Долгота», or "coordinates".',
    );
  }
  const names = header.names.map(lettersOf);
  const repeated = Object.values(header.columns).find((at) => names.lastIndexOf(names[at]) !== at);
  if (repeated !== undefined) {
    throw new SetupError(`Two columns are called "${header.names[repeated]}". Rename one.`);
  }
  return header;
}

/** A spreadsheet may write a number as 5.57E+01. */
const asDecimal = (cell) => Number(cell.normalize('NFKC').replace(',', '.')) || cell;

function positionText({ lat = '', lon = '', position = '' }) {
  if (isFilled(lat) && isFilled(lon)) return `${asDecimal(lat)}; ${asDecimal(lon)}`;
  return position.trim().replace(WKT_POINT, '$2; $1');
}

/** The points of a CSV file, each with the number of its row as a spreadsheet shows it. */
export function readTable(text) {
  const { delimiter, index: headerIndex, names, columns } = findHeader(text);
  return parse(text, { ...AS_PEOPLE_SAVE, delimiter }).flatMap((cells, index) => {
    if (index <= headerIndex || !cells.some(isFilled)) return [];
    const row = index + 1;
    if (cells.slice(names.length).some(isFilled)) {
      throw new SetupError(
        `Row ${row} has ${cells.length} values under ${names.length} headers. ` +
          `Put quotes around each value that holds a "${delimiter}".`,
      );
    }
    const fields = readColumns(columns, cells);
    return { ...fields, row, position: positionText(fields) };
  });
}
