import { setImmediate as nextTurn } from 'node:timers/promises';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { renderAvatar, renderPhoto } from './images.js';
import { plainImage } from './testing/photos.js';

const sizeOf = async (buffer) => {
  const { width, height } = await sharp(buffer).metadata();
  return [width, height];
};

/** Black, with a white top left quarter. */
function markedImage() {
  const mark = { create: { width: 60, height: 40, channels: 3, background: 'white' } };
  return plainImage(120, 80, 'black').composite([{ input: mark, left: 0, top: 0 }]);
}

// What a camera stores for each EXIF orientation, so that a viewer shows the picture upright.
const AS_STORED = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flip().rotate(90),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i comes out upright',
  async (orientation) => {
    const stored = AS_STORED[orientation](sharp(await markedImage().png().toBuffer()));
    const photo = await renderPhoto(await stored.withMetadata({ orientation }).jpeg().toBuffer());
    expect(photo).toMatchObject({ width: 120, height: 80 });
    const pixels = await sharp(photo.variants.full).greyscale().raw().toBuffer();
    const isWhite = ([x, y]) => pixels[y * 120 + x] > 128;
    // prettier-ignore
    expect([[5, 5], [115, 5], [5, 75], [115, 75]].map(isWhite)).toEqual([true, false, false, false]);
  },
);

test('no metadata survives in a photo, its thumbnail or an avatar', async () => {
  const tagged = await plainImage()
    .withExif({ IFD0: { Make: 'SecretCamera' }, IFD3: { GPSLatitude: '55/1 45/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const file = Buffer.concat([tagged, Buffer.from('SecretTrailer')]);
  const { variants } = await renderPhoto(file);
  for (const output of [variants.full, variants.thumbnail, await renderAvatar(file)]) {
    const { format, exif, xmp, icc } = await sharp(output).metadata();
    expect({ format, exif, xmp, icc }).toEqual({ format: 'jpeg' });
    expect(output.includes('Secret')).toBe(false);
  }
});

test.each([
  { sent: [3200, 2400], full: [1600, 1200], thumbnail: [400, 300] },
  { sent: [1200, 2400], full: [800, 1600], thumbnail: [200, 400] },
  { sent: [300, 200], full: [300, 200], thumbnail: [300, 200] },
  { sent: [8000, 1], full: [1600, 1], thumbnail: [400, 1] },
])('$sent pixels become $full', async ({ sent, full, thumbnail }) => {
  const { variants } = await renderPhoto(
    await plainImage(...sent)
      .jpeg()
      .toBuffer(),
  );
  expect(await sizeOf(variants.full)).toEqual(full);
  expect(await sizeOf(variants.thumbnail)).toEqual(thumbnail);
});

test.each(['png', 'webp'])('a transparent %s becomes a white JPEG', async (format) => {
  const clear = await plainImage(8, 8, '#0000').toFormat(format).toBuffer();
  const { variants } = await renderPhoto(clear);
  expect((await sharp(variants.full).raw().toBuffer())[0]).toBe(255);
});

const noise = { type: 'gaussian', mean: 128, sigma: 40 };
const noisyJpeg = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
  .jpeg()
  .toBuffer();

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG signature alone', Buffer.from('ffd8ffe0', 'hex')],
  ['half a JPEG', noisyJpeg.subarray(0, noisyJpeg.length / 2)],
])('refuses %s', async (_, file) => {
  await expect(renderPhoto(file)).rejects.toMatchObject({ code: 'invalid' });
  await expect(renderAvatar(file)).rejects.toMatchObject({ code: 'invalid' });
});

test('refuses too many pixels from the header alone', async () => {
  const file = Buffer.from(noisyJpeg);
  const frameHeader = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(30_000, frameHeader + 5);
  file.writeUInt16BE(30_000, frameHeader + 7);
  await expect(renderPhoto(file)).rejects.toMatchObject({ code: 'too_large' });
});

test('refuses a small file that would unpack to too much, and takes a modest 16-bit one', async () => {
  const deep = (width, height) =>
    plainImage(width, height, '#8888').toColourspace('rgb16').png().toBuffer();
  for (const file of [await deep(3600, 2000), await deep(20_000, 2)]) {
    await expect(renderPhoto(file)).rejects.toMatchObject({ code: 'too_large' });
  }
  expect(await renderPhoto(await deep(300, 300))).toMatchObject({ width: 300 });
});

test('a heavy image is drawn, or refused, outside the server’s process', async () => {
  const file = await plainImage(4000, 3200).jpeg().toBuffer();
  const decode = jest.spyOn(sharp.prototype, 'toBuffer');
  const [photo, avatar] = [await renderPhoto(file), await renderAvatar(file)];
  const half = file.subarray(0, file.length / 2);
  await expect(renderPhoto(half)).rejects.toMatchObject({ code: 'invalid' });
  expect(decode).not.toHaveBeenCalled();
  decode.mockRestore();
  expect(await sizeOf(photo.variants.full)).toEqual([1600, 1280]);
  expect(await sizeOf(avatar)).toEqual([512, 512]);
});

test('a burst of uploads leaves threads for other calls', async () => {
  const file = await plainImage(900, 600).jpeg().toBuffer();
  let [mostAtOnce, isDone] = [0, false];
  const burst = [renderPhoto, renderAvatar].flatMap((render) => Array(4).fill(file).map(render));
  const finished = Promise.all(burst).finally(() => (isDone = true));
  while (!isDone) {
    mostAtOnce = Math.max(mostAtOnce, sharp.counters().process);
    await nextTurn();
  }
  expect(await finished).toHaveLength(8);
  expect(mostAtOnce).toBeLessThanOrEqual(2);
});
