import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { fileSystem } from '../testing/doubles/fileSystem';
import { heldBitmaps } from '../testing/doubles/imageManipulator';
import { picker } from '../testing/doubles/imagePicker';
import { files } from './files';
import { chooseFromGallery, takePhoto } from './imagePicker';
import { keepPhoto } from './photos';

beforeEach(() => {
  fileSystem.reset();
  picker.reset();
});

async function keep(image, options = {}) {
  picker.images = [image];
  const [asset] = await chooseFromGallery(1);
  return keepPhoto(asset, options);
}

test.each([
  { from: [4032, 3024], to: [1600, 1200] },
  { from: [3024, 4032], to: [1200, 1600] },
  { from: [1600, 900], to: [1600, 900] },
  { from: [640, 480], to: [640, 480] },
  { from: [9000, 2], to: [1600, 1] },
  { from: [4032, 3024], square: true, to: [1600, 1600] },
  { from: [481, 640], square: true, to: [481, 481] },
])('$from pixels become $to', async ({ from: [width, height], square, to }) => {
  const photo = await keep({ width, height }, { square });
  expect([photo.width, photo.height]).toEqual(to);
  expect(heldBitmaps.size).toBe(0);
});

test('even a small photo is saved afresh, and outlives a cache purge', async () => {
  const { path } = await keep({ width: 640, height: 480 });
  fileSystem.purgeCache();
  const content = Buffer.from(fileSystem.files.get(await files.uri(path))).subarray(2, -2);
  expect(JSON.parse(content)).toEqual({ width: 640, height: 480, format: 'jpeg', compress: 0.8 });
});

test.each([
  { code: 'unreadable', image: {} },
  { code: 'too_large', image: { width: 9, height: 9, padding: PHOTO_LIMITS.bytes } },
  { code: 'storage_full', image: { width: 9, height: 9 }, disk: { isFull: true } },
  { code: 'storage_full', image: { width: 9, height: 9 }, disk: { room: 20 } },
])('$code leaves no file and no bitmap (case %#)', async ({ code, image, disk }) => {
  Object.assign(fileSystem, disk);
  await expect(keep(image)).rejects.toMatchObject({ code });
  expect([...fileSystem.files.keys()]).toEqual([expect.stringContaining('picked')]);
  expect(heldBitmaps.size).toBe(0);
});

test('a cancelled camera gives nothing, and a refused one says so', async () => {
  expect(await takePhoto()).toEqual([]);
  picker.allowsCamera = false;
  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_refused' });
});
