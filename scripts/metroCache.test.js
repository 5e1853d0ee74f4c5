import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from './expo.js';

const PAGE = 'components/map/LeafletPage.js';
const NEEDED = ['package.json', 'app.json', 'metro.config.js', PAGE];
const COMPILE = `
  const { default: Transformer } = require('metro/private/DeltaBundler/Transformer');
  require('metro-config').loadConfig().then(async (config) => {
    const transformer = new Transformer({ ...config, maxWorkers: 1 }, { getOrComputeSha1() {} });
    const options = { platform: 'android', type: 'module', dev: true };
    const source = require('node:fs').readFileSync('${PAGE}');
    console.log((await transformer.transformFile('${PAGE}', options, source)).output[0].data.code);
    await transformer.end();
  });`;

const machine = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'free-parking-metro-')));
afterAll(() => rmSync(machine, { recursive: true }));

/** Compiles the map page in a copy of the app. All copies keep their cache in one directory. */
function compilePageIn(name) {
  const project = path.join(machine, name);
  for (const file of NEEDED) cpSync(path.join(ROOT, 'mobile', file), path.join(project, file));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  const env = { ...process.env, TMPDIR: machine };
  return execFileSync(process.execPath, ['-e', COMPILE], { cwd: project, env, encoding: 'utf8' });
}

test('a second checkout on one machine builds its own map page', () => {
  expect(compilePageIn('first')).toContain(`/first/${PAGE}`);
  expect(compilePageIn('second')).toContain(`/second/${PAGE}`);
});
