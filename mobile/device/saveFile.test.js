import { fileSystem } from '../testing/doubles/fileSystem';
import { saveFile } from './saveFile';

const FILE = { name: 'spots.gpx', type: 'application/gpx+xml', text: 'Работа' };

beforeEach(() => {
  fileSystem.reset();
  fileSystem.pickedFolder = 'file:///picked/';
});

test('the file goes into the folder that the driver picks', async () => {
  expect(await saveFile(FILE)).toBe(true);
  expect(Buffer.from(fileSystem.files.get('file:///picked/spots.gpx')).toString()).toBe('Работа');
});

test('closing the picker is no error', async () => {
  fileSystem.pickedFolder = null;
  expect(await saveFile(FILE)).toBe(false);
});

test('a failed write leaves no empty file', async () => {
  fileSystem.isFull = true;
  await expect(saveFile(FILE)).rejects.toMatchObject({ code: 'folder_unwritable' });
  expect(fileSystem.files.size).toBe(0);
});
