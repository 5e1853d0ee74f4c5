import { backUp } from '../backup/backUp.js';
import { describeBackup } from '../backup/manifest.js';
import { SetupError } from '../config.js';
import { createLog } from '../log.js';

export async function run(config, args) {
  if (args.length !== 1) throw new SetupError('Usage: free-parking-map backup NEW_DIRECTORY');
  const manifest = await backUp(config, createLog(config), args[0]);
  console.log(`Saved ${describeBackup(manifest)} in ${args[0]}.`);
  if (manifest.missingImages > 0) {
    throw new SetupError(
      `${manifest.missingImages} images are not in ${config.dataDir}, so the backup lacks them. ` +
        'Is DATA_DIR the one that the server uses?',
    );
  }
}
