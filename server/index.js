#!/usr/bin/env node
import dotenv from 'dotenv';
import { readConfig, SetupError } from './config.js';

// Each module exports `run(config, args)`.
const COMMANDS = {
  serve: { usage: '', summary: 'Serve the app and the API', module: './commands/serve.js' },
  demo: { usage: '', summary: 'Serve made-up spots from demo-data/', module: './commands/demo.js' },
  import: {
    usage: 'FILE.osm.pbf',
    summary: 'Load addresses, districts and map features',
    module: './commands/import.js',
  },
  'import:spots': {
    usage: 'FILE --source NAME',
    summary: 'Load a list of spots; --undo takes a source back',
    module: './commands/importSpots.js',
  },
  'districts:bundle': {
    usage: '[FILE]',
    summary: "Write the imported district borders into the app's GeoJSON",
    module: './commands/bundleDistricts.js',
  },
  backup: {
    usage: 'DIRECTORY',
    summary: 'Save the database and the photos',
    module: './commands/backup.js',
  },
  restore: {
    usage: 'DIRECTORY',
    summary: 'Load a backup into an empty database',
    module: './commands/restore.js',
  },
};

const help = () =>
  [
    'Usage: free-parking-map [COMMAND]\n',
    ...Object.entries(COMMANDS).map(
      ([name, { usage, summary }]) => `  ${`${name} ${usage}`.padEnd(34)}${summary}`,
    ),
  ].join('\n');

async function main([name = 'serve', ...args]) {
  if (['help', '--help', '-h'].includes(name)) return console.log(help());
  if (!Object.hasOwn(COMMANDS, name)) throw new SetupError(`Unknown command "${name}".\n${help()}`);
  dotenv.config({ quiet: true });
  const config = readConfig(process.env);
  const { run } = await import(COMMANDS[name].module);
  await run(config, args);
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
