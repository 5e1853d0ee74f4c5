import { cp, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readConfig } from '../config.js';
import { serve } from '../serve.js';
import { addComment, makeJpeg, postCheck, readSpot, syncFrom } from '../testing/actions.js';
import { clientFor } from '../testing/client.js';
import { runCommand } from '../testing/runCommand.js';
import { makeScene } from '../testing/sampleCalls.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { createTestStorage } from '../testing/storage.js';
import { listImages } from './files.js';

const storages = [];
let workDir, source, backup, before, saving;

async function newStorage(options) {
  storages.push(await createTestStorage(options));
  return storages.at(-1);
}

const command = ({ env }, ...args) => runCommand(env, ...args);
const refusal = (message) => ({ code: 1, stderr: expect.stringMatching(message) });

async function copyOfBackup() {
  const copy = await mkdtemp(path.join(workDir, 'copy-'));
  await cp(backup, copy, { recursive: true });
  return copy;
}

/** All that the driver can read, with the image files. */
async function readEverything(api, { photo }) {
  const read = async (url) => (await api.get(url).expect(200)).body;
  const me = await read('/me');
  const urls = ['/me/activity', '/favorites', me.avatarUrl, photo.url, photo.thumbnailUrl];
  return [me, (await syncFrom(api)).spots, ...(await Promise.all(urls.map(read)))];
}

beforeAll(async () => {
  workDir = await mkdtemp(path.join(os.tmpdir(), 'free-parking-backups-'));
  backup = path.join(workDir, 'first');
  source = await newStorage();
  const server = await startServerProcess(source.env);
  const { api, token } = await server.signIn();
  const scene = await makeScene({ api }, { api });
  await addComment({ api }, scene.spot, { text: 'Строки\r\nи\u2028знаки "\\" 🚗' });
  await postCheck({ api }, scene.spot).expect(201);
  await api.put(`/favorites/${scene.spot.id}`).expect(204);
  await api.put('/me/avatar').attach('file', await makeJpeg(), 'avatar.jpg');
  before = { token, scene, feed: await syncFrom(api), all: await readEverything(api, scene) };

  // PostgreSQL is saved while the server runs. The embedded database has one user at a time.
  if (!source.env.DATABASE_URL) await server.stop();
  saving = await command(source, 'backup', backup).finally(() => server.stop());
}, 120_000);

afterAll(async () => {
  await Promise.all(storages.map((storage) => storage.remove()));
  await rm(workDir, { recursive: true });
});

test('a backup says what it holds, and only its owner can read it', async () => {
  expect(saving.stdout).toContain('1 accounts, 1 spots and 3 image files');
  expect((await stat(backup)).mode & 0o777).toBe(0o700);
});

const TARGETS = [['the same kind of database', {}]];
if (process.env.TEST_DATABASE_URL) TARGETS.push(['the embedded database', { embedded: true }]);

test.each(TARGETS)('restored into %s, all is back under a new epoch', async (_, options) => {
  const target = await newStorage(options);
  await command(target, 'restore', backup);
  const server = await serve(readConfig({ PORT: '0', LOG_LEVEL: 'silent', ...target.env }));
  try {
    const api = clientFor(server.url, before.token);
    expect(await readEverything(api, before.scene)).toEqual(before.all);
    const { body: page } = await api.get('/spots').query({ updatedAfter: before.feed.syncedAt });
    expect(page).toMatchObject({ reset: true, spots: before.feed.spots });
    expect(page.epoch).not.toBe(before.feed.epoch);

    const { spot, comment } = before.scene;
    const tied = await addComment({ api }, spot, { createdAt: comment.createdAt });
    expect((await readSpot(api, spot)).comments.slice(1)).toEqual([tied, comment]);
    expect((await syncFrom(api, page.syncedAt)).spots).toMatchObject([{ commentCount: 3 }]);
  } finally {
    await server.close();
  }
});

test('neither command overwrites anything', async () => {
  await expect(command(source, 'backup', backup)).rejects.toMatchObject(refusal('is not empty'));
  await expect(command(source, 'restore', backup)).rejects.toMatchObject(refusal('has accounts'));
});

test('a restore leaves alone a database that has only the spots of a list', async () => {
  const [target, list] = [await newStorage(), path.join(workDir, 'list.csv')];
  await writeFile(list, 'lat,lon\n55.75,37.61\n');
  await command(target, 'import:spots', list, '--source', 'A list');
  await expect(command(target, 'restore', backup)).rejects.toMatchObject(refusal('has accounts'));
});

test('a database that was never used is not taken for a good backup', async () => {
  const failing = command(await newStorage(), 'backup', path.join(workDir, 'blank'));
  await expect(failing).rejects.toMatchObject(refusal('never been used'));
});

test('a damaged, unfinished or later backup restores nothing', async () => {
  const edit = async (file, change) => writeFile(file, change(await readFile(file, 'utf8')));
  const comments = (copy) => path.join(copy, 'tables/comments.jsonl');
  const manifest = (copy) => path.join(copy, 'backup.json');
  const faults = [
    ['not a finished backup', (copy) => rm(manifest(copy))],
    ['2 of 3 image', async (copy) => rm(path.join(copy, (await listImages(copy))[0]))],
    ['1 of 2 rows', (copy) => edit(comments(copy), (text) => text.split('\n')[0])],
    ['damaged.*comments', (copy) => edit(comments(copy), (text) => text.slice(0, -9))],
    ['damaged.*comments', (copy) => rm(comments(copy))],
    ['later release', (copy) => edit(manifest(copy), (text) => text.replace(']', ',"999_new"]'))],
  ];
  const target = await newStorage();
  for (const [message, damage] of faults) {
    const copy = await copyOfBackup();
    await damage(copy);
    await expect(command(target, 'restore', copy)).rejects.toMatchObject(refusal(message));
  }
  expect(await listImages(target.env.DATA_DIR)).toEqual([]);
  await command(target, 'restore', backup);
}, 180_000);

test('a backup from an earlier release is loaded as it was, and migrated at the start', async () => {
  const earlier = await copyOfBackup();
  const file = path.join(earlier, 'backup.json');
  const manifest = JSON.parse(await readFile(file, 'utf8'));
  await writeFile(
    file,
    JSON.stringify({ ...manifest, migrations: manifest.migrations.slice(0, 3) }),
  );
  const target = await newStorage();
  await command(target, 'restore', earlier);
  const server = await serve(readConfig({ PORT: '0', LOG_LEVEL: 'silent', ...target.env }));
  const { spots } = await syncFrom(clientFor(server.url)).finally(server.close);
  const republished = (spot) => ({ ...spot, updatedAt: expect.any(String) });
  expect(spots).toEqual(before.feed.spots.map(republished));
});

test('a backup that lacks images fails', async () => {
  await rm(path.join(source.env.DATA_DIR, 'photos'), { recursive: true });
  const failing = command(source, 'backup', path.join(workDir, 'second'));
  await expect(failing).rejects.toMatchObject(refusal('2 images are not in'));
});
