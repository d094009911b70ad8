// Precaching must not compete with the first screen's data on a slow connection.
const REGISTRATION_DELAY_MS = 2000;

export function registerServiceWorker(): void {
  // `serviceWorker` is undefined outside secure contexts.
  setTimeout(
    () => navigator.serviceWorker?.register('/service-worker.js').catch(retryWhenOnline),
    REGISTRATION_DELAY_MS,
  );
}

function retryWhenOnline(): void {
  window.addEventListener('online', registerServiceWorker, { once: true });
}
