// The columns of `spots` follow from the fields in rules/spot.js: `districtId` is `district_id`.
import { pick, STORED_SPOT_FIELDS } from '../../rules/index.js';

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const COLUMNS = STORED_SPOT_FIELDS.map((field) => [field, columnOf(field)]);

export const SPOT_COLUMNS = COLUMNS.map(([, column]) => column).join(', ');

/** A row's stored fields, as the API names and writes them. */
export function fieldsOfRow(row) {
  const fields = {};
  for (const [field, column] of COLUMNS) {
    fields[field] = row[column] instanceof Date ? row[column].toISOString() : row[column];
  }
  return fields;
}

function rowOfFields(fields) {
  const entries = Object.entries(pick(fields, STORED_SPOT_FIELDS));
  return Object.fromEntries(entries.map(([field, value]) => [columnOf(field), value]));
}

// Sent as one JSON value, from which the database reads each column in that column's type.
function asRecords(spots) {
  const rows = spots.map(rowOfFields);
  const columns = Object.keys(rows[0]).join(', ');
  const select = `SELECT ${columns} FROM json_populate_recordset(NULL::spots, $1::text::json)`;
  return { columns, select, json: JSON.stringify(rows) };
}

/** All of `spots` must have the same fields. */
export function insertSpots(tx, spots) {
  const { columns, select, json } = asRecords(spots);
  return tx.query(`INSERT INTO spots (${columns}) ${select}`, [json]);
}

export const insertSpot = (tx, fields) => insertSpots(tx, [fields]);

export function updateSpots(tx, spotIds, fields) {
  const { columns, select, json } = asRecords([fields]);
  return tx.query(`UPDATE spots SET (${columns}) = (${select}) WHERE id = ANY($2::uuid[])`, [
    json,
    spotIds,
  ]);
}

export const updateSpot = (tx, spotId, fields) => updateSpots(tx, [spotId], fields);
