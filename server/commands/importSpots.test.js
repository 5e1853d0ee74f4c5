import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runScript } from '../testing/runCommand.js';
import { createTestStorage } from '../testing/storage.js';

let storage;
beforeAll(async () => (storage = await createTestStorage()));
afterAll(() => storage.remove());

const importSpots = (...args) => runScript(storage.env, 'import:spots', ...args);

test.each([
  [['list.csv'], '--source must not be empty'],
  [['list.csv', '--source', 'Клуб', '--dryrun'], "Unknown option '--dryrun'"],
  [['absent.csv', '--source', 'Клуб'], 'absent.csv. It does not exist.'],
])('%j fails, naming the cause', (args, cause) => {
  expect(importSpots(...args)).toMatchObject({ status: 1, stderr: expect.stringContaining(cause) });
});

test('it prints what became of each row, and takes a source back', async () => {
  await writeFile(
    path.join(storage.env.DATA_DIR, 'list.csv'),
    'name;lat;lon\nДвор;55,7312;37,5874\n\nНигде\nАрка;55,7;37,6',
  );
  expect(importSpots('list.csv', '--source', ' Клуб ').stdout).toBe(
    'Row 2: added Двор\nRow 4: skipped, no position\n' +
      'Row 5: added Арка (its position looks rounded, and may be far off)\n' +
      'Added 2 spots from "Клуб", and skipped 1.\n',
  );
  expect(importSpots('--undo', '--source', 'Клуб').stdout).toMatch(/^Removed 2 spots from "Клуб"/);
});
