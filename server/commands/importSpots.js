import { parseArgs } from 'node:util';
import { textSchema } from '../../rules/index.js';
import { SetupError } from '../config.js';
import { importList } from '../lists/importList.js';
import { readList } from '../lists/readList.js';
import { listSources, undoList } from '../lists/undoList.js';
import { openServices } from '../services.js';
import { userPath } from './userPath.js';

const USAGE = `Usage: npm run import:spots -- FILE --source NAME [--dry-run] [--encoding NAME]
       npm run import:spots -- --undo --source NAME [--dry-run]`;

const sourceSchema = textSchema({ min: 1, max: 80 });

const OPTIONS = {
  source: { type: 'string' },
  encoding: { type: 'string' },
  'dry-run': { type: 'boolean' },
  undo: { type: 'boolean' },
};

const countSpots = (count) => `${count} ${count === 1 ? 'spot' : 'spots'}`;

function readArguments(args) {
  let parsed;
  try {
    parsed = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
  const { values, positionals } = parsed;
  if (positionals.length !== (values.undo ? 0 : 1)) throw new SetupError(USAGE);
  const { data: source, error } = sourceSchema.safeParse(values.source ?? '');
  if (error) throw new SetupError(`--source ${error.issues[0].message}.\n${USAGE}`);
  return { file: positionals[0], source, encoding: values.encoding, isDryRun: values['dry-run'] };
}

async function add(services, points, { source, isDryRun }) {
  const [added, skipped] = isDryRun ? ['Would add', 'would skip'] : ['Added', 'skipped'];
  let count = 0;
  function report({ row, reason, fields, remarks }) {
    if (reason) return console.log(`Row ${row}: ${skipped}, ${reason}`);
    count += 1;
    const remark = remarks.length > 0 ? ` (${remarks.join('; ')})` : '';
    console.log(`Row ${row}: ${added.toLowerCase()} ${fields.address}${remark}`);
  }
  await importList(services, points, { source, isDryRun, report });
  console.log(
    `${added} ${countSpots(count)} from "${source}", and ${skipped} ${points.length - count}.`,
  );
}

async function undo(services, { source, isDryRun }) {
  const sources = await listSources(services.db);
  if (!sources.includes(source)) {
    const known = sources.map((name) => `"${name}"`).join(', ') || 'none';
    return console.log(`No spot comes from "${source}". The sources are: ${known}.`);
  }
  const { removed, kept } = await undoList(services, { source, isDryRun });
  console.log(
    `${isDryRun ? 'Would remove' : 'Removed'} ${countSpots(removed)} from "${source}". ` +
      `Kept for their confirmations, photos or comments: ${kept}.`,
  );
}

export async function run(config, args) {
  const { file, encoding, ...request } = readArguments(args);
  const points = file && (await readList(userPath(file), encoding));
  const services = await openServices(config);
  await (points ? add(services, points, request) : undo(services, request)).finally(services.close);
}
