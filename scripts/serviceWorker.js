// Lets the web build open with no network. The build puts its version and file list above this.
// Spots, tiles and photos are the app's own to store, so every other request passes by untouched.
/* global BUILD, caches, self */
const CACHE_PREFIX = 'free-parking-map-';
const CACHE = `${CACHE_PREFIX}${BUILD.version}`;
const PAGE = '/index.html';

async function storeBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files);
  // A captive portal answers every request with its own page, which must not become the app.
  if (!(await (await cache.match(PAGE)).text()).includes(BUILD.script)) {
    await caches.delete(CACHE);
    throw new Error('The page that arrived is not this build.');
  }
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function storedOrFetched(path, request) {
  return (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  // A path with an extension is a file, such as a photo opened in a tab of its own.
  const isScreen = request.mode === 'navigate' && !/\.\w+$/.test(pathname);
  // The stored page comes first, since a network that passes nothing would hold it up for minutes.
  if (isScreen) event.respondWith(storedOrFetched(PAGE, request));
  else if (BUILD.files.includes(pathname)) event.respondWith(storedOrFetched(pathname, request));
});
