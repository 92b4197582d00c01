/* eslint-env serviceworker */
/* global SHELL */
// Keeps the app's own files, so that it starts with no network. It never sees
// the API's answers. The build puts SHELL, `{ version, paths }`, above this.

self.addEventListener('install', event => {
  const requests = SHELL.paths.map(
    path => new Request(path, { cache: 'no-cache' }),
  );
  event.waitUntil(
    caches
      .open(SHELL.version)
      .then(cache => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

// The release before this one stays, for a page that is still running it.
async function dropOldReleases() {
  const others = (await caches.keys()).filter(
    version => version !== SHELL.version,
  );
  await Promise.all(others.slice(0, -1).map(version => caches.delete(version)));
}

self.addEventListener('activate', event => {
  event.waitUntil(dropOldReleases().then(() => self.clients.claim()));
});

async function answer(request, path) {
  // Assets carry their content's hash in their names, so any release's copy is right.
  const where = path.startsWith('/assets/') ? {} : { cacheName: SHELL.version };
  return (
    (await caches.match(path, { ...where, ignoreVary: true })) ?? fetch(request)
  );
}

self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url);
  const isShell =
    SHELL.paths.includes(pathname) || pathname.startsWith('/assets/');
  if (
    event.request.method === 'GET' &&
    origin === self.location.origin &&
    isShell
  ) {
    event.respondWith(answer(event.request, pathname));
  }
});
