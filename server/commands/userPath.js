import path from 'node:path';

/** npm runs scripts from the project's root, and keeps the user's own directory in INIT_CWD. */
export function userPath(file) {
  const { INIT_CWD = '', npm_lifecycle_event: script = '' } = process.env;
  return path.resolve(script.startsWith('import') ? INIT_CWD : '', file);
}
