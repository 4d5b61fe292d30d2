/* global BUILD, FILES -- buildWeb.mjs puts BUILD and FILES above this line */
const CACHE = `miplan-shell-${BUILD}`;
const PAGE_WAIT_MS = 1500;

const kept = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name.startsWith('miplan-shell-') && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
}

/** The server's page, which names the newest build; the kept one when the server is slow or away. */
async function page(request) {
  const fetched = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const reply = await Promise.race([fetched.catch(() => undefined), late]);
  return reply && reply.status < 500 ? reply : ((await kept('/')) ?? fetched);
}

self.addEventListener('install', (event) => {
  const requests = FILES.map((path) => new Request(path, { cache: 'no-cache' }));
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(requests)));
  self.skipWaiting();
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || /^\/api(\/|$)/.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (FILES.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});
