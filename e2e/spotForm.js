import { expect } from '@playwright/test';
import sharp from 'sharp';

export const PLACE = { lat: 55.72412, lon: 37.56341 };
export const ADDRESS = 'улица Усачёва, 29 к3';

/** A camera's file: large, stored on its side, and tagged with where it was taken. */
export async function cameraFile(index) {
  const create = {
    width: 2400,
    height: 1800,
    channels: 3,
    background: `hsl(${index * 60},60%,50%)`,
  };
  const buffer = await sharp({ create })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '55/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const cameraFiles = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => cameraFile(index)));

/** The Add / Edit form on a phone whose language is English. */
export function spotForm(phone) {
  const { page } = phone;
  const field = (name) => page.getByRole('textbox', { name });
  const form = {
    address: field('Address'),
    coordinates: field('Coordinates'),
    description: field('Description'),
    kind: (name) => page.getByRole('radio', { name }),
    previews: page.getByRole('button', { name: /^Remove photo/ }),
    open: () => phone.button('Add a spot').click(),
    next: () => phone.button('Next').click(),
    save: () => phone.button('Save').click(),

    async place({ lat, lon } = PLACE, address = ADDRESS) {
      await form.coordinates.fill(`${lat}, ${lon}`);
      await form.address.fill(address);
    },

    async reachDetails(...place) {
      await form.open();
      await form.place(...place);
      await form.next();
      await form.kind('Courtyard').click();
    },

    async pickFiles(files) {
      await phone.button('Add photo').click();
      const chooser = page.waitForEvent('filechooser');
      await phone.button('Choose from gallery').click();
      await (await chooser).setFiles(files);
    },

    async addPhotos(count) {
      await form.pickFiles(await cameraFiles(count));
      await expect(form.previews).toHaveCount(count);
    },

    async dragMap(points) {
      const box = await page.locator('.leaflet-container').filter({ visible: true }).boundingBox();
      const [x, y] = [box.x + box.width * 0.75, box.y + box.height * 0.7];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x - points, y, { steps: 5 });
      await page.mouse.up();
    },
  };
  return form;
}
