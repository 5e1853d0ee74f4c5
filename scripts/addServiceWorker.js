import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const SERVICE_WORKER_SOURCE = new URL('./serviceWorker.js', import.meta.url);

/** Writes sw.js, which keeps every file of the web build in `directory` for use with no network. */
export async function addServiceWorker(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((file) => `/${file.split(path.sep).join('/')}`)
    .sort();
  const page = await readFile(path.join(directory, 'index.html'), 'utf8');
  const script = files.find((file) => file.endsWith('.js') && page.includes(file));
  // The other files carry a hash of their contents in their names.
  const version = createHash('sha256').update(page).update(files.join()).digest('hex');
  const source = await readFile(SERVICE_WORKER_SOURCE, 'utf8');
  const build = JSON.stringify({ version, script, files });
  await writeFile(path.join(directory, 'sw.js'), `const BUILD = ${build};\n${source}`);
}
