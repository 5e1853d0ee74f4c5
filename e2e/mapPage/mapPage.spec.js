// The page that Android's release bundle holds, opened from the disk as its web view opens it.
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { MOSCOW_CENTRE, TILE_SIZE_PX } from '../../rules/index.js';
import { expect, test } from '../fixtures.js';

const EXPORTED = path.resolve('dist/phones/android/www.bundle');
const ACTIONS = ['uriOfFile', 'onReady', 'onSettle', 'onPress', 'onLongPress', 'onMarkerPress'];
const MARKUP = '<img src="x" onerror="document.title = 1">';

const { lat, lon } = MOSCOW_CENTRE;
const marker = { lat, lon, side: 44, anchorY: 1, opacity: 1, zIndex: 2 };
const PIN = { ...marker, id: 'a', marker: 'a', testID: 'pin', label: MARKUP };
const LABEL = {
  kind: 'house',
  lat: lat + 0.01,
  lon,
  text: MARKUP,
  size: 12,
  width: 300,
  height: 14,
};
const square = [
  [lat, lon],
  [lat - 0.01, lon],
  [lat - 0.01, lon + 0.02],
  [lat, lon + 0.02],
];
const PROPS = {
  label: 'Map',
  move: { count: 0, target: { lat, lon, zoom: 12 } },
  sources: { pack: null, online: null },
  layersText: JSON.stringify([{ id: 'building', fill: 'tan', shapes: [{ parts: [square] }] }]),
  labelsText: JSON.stringify([LABEL]),
  drawingsText: JSON.stringify([{ ...PIN, picture: { type: 'pin', state: 'outsideHours' } }]),
};

test.use({ viewport: { width: 390, height: 800 }, hasTouch: true });

/** Plays the phone's side of Expo's bridge. `answers` gives the results of the page's calls. */
async function openPage(page, props, answers = {}) {
  const calls = [];
  const send = (detail) =>
    page.evaluate((one) => dispatchEvent(new CustomEvent('$$dom_event', { detail: one })), detail);
  await page.exposeFunction('toPhone', (text) => {
    const { type, data } = JSON.parse(text);
    if (type !== '$$native_action') return undefined;
    calls.push([data.actionId, ...data.args]);
    const result = answers[data.actionId]?.(...data.args);
    return send({ type: '$$native_action_result', data: { ...data, result } }).catch(() => {});
  });
  await page.addInitScript(
    (json) => {
      window.ReactNativeWebView = {
        postMessage: (text) => window.toPhone(text),
        injectedObjectJson: () => json,
      };
    },
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: ACTIONS, props } }),
  );
  const html = (await readdir(EXPORTED)).find((file) => file.endsWith('.html'));
  await page.goto(pathToFileURL(path.join(EXPORTED, html)).href);
  await expect.poll(() => calls).toContainEqual(['onReady']);
  return {
    lastCall: (name) => calls.findLast(([action]) => action === name)?.slice(1),
    update: (changes) =>
      send({ type: '$$props', data: { names: ACTIONS, props: { ...props, ...changes } } }),
  };
}

function watch(page) {
  const seen = { remote: [], errors: [] };
  page.on(
    'request',
    (request) => /^(file|data):/.test(request.url()) || seen.remote.push(request.url()),
  );
  page.on('pageerror', (error) => seen.errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && seen.errors.push(message.text()));
  return seen;
}

test('offline it draws the pack, the detail and the pins, keeps text as text, and reports taps', async ({
  page,
}, info) => {
  const tile = info.outputPath('tile');
  const create = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, background: 'ivory' };
  await writeFile(tile, await sharp({ create }).png().toBuffer());
  const seen = watch(page);
  const sources = { pack: { dir: 'tiles/1', revision: 0 }, online: null };
  const phone = await openPage(
    page,
    { ...PROPS, sources },
    { uriOfFile: () => pathToFileURL(tile).href },
  );

  await expect(page.locator('canvas[data-pack-zoom="12"]').first()).toBeVisible();
  await expect(page.locator('.shape-building')).toBeVisible();
  await expect(page.getByTestId('label-house')).toHaveText(MARKUP);
  await expect(page.locator('img')).toHaveCount(0);
  const loadedFonts = () => [...document.fonts].filter(({ status }) => status === 'loaded').length;
  await expect.poll(() => page.evaluate(loadedFonts)).toBe(1);

  await page.getByRole('button', { name: MARKUP }).tap();
  await expect.poll(() => phone.lastCall('onMarkerPress')).toEqual(['a']);
  await page.mouse.click(50, 700, { button: 'right' });
  await expect.poll(() => phone.lastCall('onLongPress')?.[0].lat).toBeLessThan(lat);

  const target = { lat: 55.81, lon: 37.61, zoom: 15 };
  await phone.update({ move: { count: 1, target }, isNight: true });
  await expect
    .poll(() => phone.lastCall('onSettle'))
    .toEqual([
      { lat: expect.closeTo(55.81, 4), lon: expect.closeTo(37.61, 4), zoom: 15, byGesture: false },
    ]);
  await expect(page.locator('.leaflet-tile-pane')).toHaveCSS('filter', /invert/);
  expect(seen).toEqual({ remote: [], errors: [] });
});

test("online it loads our server's tiles, and nothing else", async ({ page, server }) => {
  const seen = watch(page);
  const online = { url: `${server.url}/tiles/{z}/{x}/{y}.png`, maxZoom: 15 };
  await openPage(page, { ...PROPS, sources: { pack: null, online } });
  await expect(page.locator('.leaflet-tile-loaded').first()).toHaveJSProperty(
    'naturalWidth',
    TILE_SIZE_PX,
  );
  expect(seen.remote.filter((url) => !url.startsWith(`${server.url}/tiles/`))).toEqual([]);
  expect(seen.errors).toEqual([]);
});
