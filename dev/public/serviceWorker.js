// A phone app starts without a network. This gives the exported browser build the same ability.
const CACHE_NAME = 'app-files';

async function cacheAppFiles() {
  const manifest = await fetch('/appFiles.json');
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(await manifest.json());
}

function isAppFile({ origin, pathname }) {
  return origin === self.location.origin && /^\/($|_expo\/|assets\/|favicon)/.test(pathname);
}

self.addEventListener('install', (event) => event.waitUntil(cacheAppFiles()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (!isAppFile(new URL(event.request.url))) return;
  event.respondWith(
    fetch(event.request).catch(() => caches.match(event.request, { ignoreSearch: true, ignoreVary: true })),
  );
});
