import { describeBackup } from '../backup/manifest.js';
import { restore } from '../backup/restore.js';
import { SetupError } from '../config.js';
import { createLog } from '../log.js';

export async function run(config, args) {
  if (args.length !== 1) throw new SetupError('Usage: free-parking-map restore BACKUP_DIRECTORY');
  const manifest = await restore(config, createLog(config), args[0]);
  console.log(`Restored ${describeBackup(manifest)} as of ${manifest.createdAt}.`);
}
