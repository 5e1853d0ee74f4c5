import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { wantsPart } from '../http/frozenLinks.js';
import { photoView } from '../media/photoView.js';
import { roleOf } from './profiles.js';

// The embedded database runs on the main thread, so other calls get their turn between pages.
const PAGE_ROWS = 200;

const ownedBy = (column) => ({ where: `${column} = $1`, columns: [column] });

/**
 * Every list in the export. A row comes with all its columns but those in `omit`, so a new column
 * is exported by itself. `key` orders the pages, and `columns` are those that name the account.
 */
export const EXPORTED = {
  spots: { table: 'spots', ...ownedBy('author_id'), omit: ['feed_entry', 'feed_position'] },
  checks: { table: 'checks', ...ownedBy('user_id') },
  ratings: { table: 'ratings', ...ownedBy('user_id'), key: 'spot_id' },
  comments: { table: 'comments', ...ownedBy('author_id'), omit: ['arrival'] },
  photos: { table: 'photos', ...ownedBy('author_id'), view: photoView },
  favorites: { table: 'favorites', ...ownedBy('user_id'), key: 'spot_id' },
  // Who settled a report, and what its target said, are other people's.
  reports: { table: 'reports', ...ownedBy('reporter_id'), omit: ['handled_by', 'reported'] },
  reportsSettled: {
    table: 'reports',
    ...ownedBy('handled_by'),
    only: ['id', 'target_type', 'target_id', 'state'],
  },
  lastDecisions: {
    table: 'last_decisions',
    ...ownedBy('moderator_id'),
    key: 'target_id',
    omit: ['before'],
  },
  formerPlaces: {
    table: 'former_places',
    where: 'spot_id IN (SELECT id FROM spots WHERE author_id = $1)',
    key: 'ctid',
  },
  carriedDisputes: {
    table: 'inherited_disputes',
    ...ownedBy('carrier_id'),
    key: 'ctid',
    omit: ['check_id'],
  },
  recentWrites: { table: 'recent_writes', ...ownedBy('account_id'), key: 'ctid' },
  knownDevices: { table: 'known_devices', ...ownedBy('account_id'), key: 'device_digest' },
  appliedEdits: { table: 'applied_edits', ...ownedBy('account_id'), key: 'digest' },
  mailboxes: {
    table: 'mailboxes',
    where: 'id = (SELECT mailbox_id FROM profiles WHERE id = $1)',
    only: ['digest'],
  },
};

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function itemOf(row, { only, omit = [], view }) {
  if (view) return view(row);
  const columns = only ?? Object.keys(row).filter((column) => !omit.includes(column));
  return Object.fromEntries(columns.map((column) => [camelCase(column), row[column]]));
}

/** The JSON of one list, without its brackets. */
async function* listText(db, accountId, list) {
  const { table, where, key = 'id' } = list;
  const select = (rest) =>
    `SELECT *, ${key}::text AS page_key FROM ${table} WHERE ${where} ${rest}
     ORDER BY ${key} LIMIT ${PAGE_ROWS}`;
  let rows = await db.query(select(''), [accountId]);
  for (let separator = ''; rows.length > 0; separator = ',') {
    yield separator + rows.map(({ page_key, ...row }) => JSON.stringify(itemOf(row, list))).join();
    if (rows.length < PAGE_ROWS) return;
    await yieldToOthers();
    rows = await db.query(select(`AND ${key} > $2`), [accountId, rows.at(-1).page_key]);
  }
}

async function readWholeProfile({ config, db, media }, accountId) {
  const [row] = await db.query('SELECT * FROM profiles WHERE id = $1', [accountId]);
  return {
    ...itemOf(row, { omit: ['password_hash', 'avatar_key'] }),
    role: roleOf(row, config),
    hasPassword: Boolean(row.password_hash),
    avatarUrl: media.avatarUrl(row.avatar_key),
  };
}

async function* documentText(services, profile) {
  const exportedAt = new Date(services.now());
  yield `{"exportedAt":${JSON.stringify(exportedAt)},"profile":${JSON.stringify(profile)}`;
  for (const [name, list] of Object.entries(EXPORTED)) {
    yield `,"${name}":[`;
    yield* listText(services.db, profile.id, list);
    yield ']';
  }
  yield '}';
}

export const exportRoutes = (services) => [
  {
    method: 'get',
    path: '/me/export',
    summary: 'Download all that the server holds about you',
    access: 'driver',
    answers: { 200: 'The profile, and a list for each kind of record' },
    async handle(req, res) {
      const document = documentText(services, await readWholeProfile(services, req.account.id));
      res.type('json');
      if (wantsPart(req)) return res.send(await text(document));
      await pipeline(Readable.from(document), res).catch((error) => {
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
      });
    },
  },
];
