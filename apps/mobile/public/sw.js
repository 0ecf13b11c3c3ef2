// Keeps the app's own files, so that it opens offline, and shows pushes. It never sees or stores the API's answers.
// The build writes precache.js. A browser installs this worker afresh whenever that file changes.
importScripts('precache.js');

const CACHE = `app-${self.precache.version}`;
const { scope } = self.registration;

/** Someone at a door with one bar of signal should not wait for the newest release. */
const PATIENCE_MS = 2000;

async function install() {
  const cache = await caches.open(CACHE);
  await cache.addAll(self.precache.files.map((file) => new Request(file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function activate() {
  for (const name of await caches.keys())
    if (name.startsWith('app-') && name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

function kept(request) {
  return caches.match(request, { cacheName: CACHE, ignoreVary: true });
}

async function openPage(request) {
  const fresh = fetch(request);
  const tooLate = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), tooLate]);
  return answer && answer.status < 500 ? answer : ((await kept('index.html')) ?? fresh);
}

async function loadFile(request) {
  return (await kept(request)) ?? fetch(request);
}

function openWindows() {
  return self.clients.matchAll({ type: 'window' });
}

async function showPush({ title, body, data }) {
  await self.registration.showNotification(title, { body, data, icon: 'icon-192.png' });
  for (const client of await openWindows()) client.postMessage({ kind: 'push-received', data });
}

async function openNotification(notification) {
  notification.close();
  const [open] = await openWindows();
  const client = await (open?.focus() ?? self.clients.openWindow(scope));
  client?.postMessage({ kind: 'push-tapped', data: notification.data });
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('push', (event) => event.waitUntil(showPush(event.data.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(openNotification(event.notification)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(scope)) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : loadFile(request));
});
