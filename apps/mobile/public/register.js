// Browsers offer service workers over HTTPS and on localhost alone. Waiting for `load` keeps the first visit quick.
addEventListener('load', () => void navigator.serviceWorker?.register('/app/sw.js'));
