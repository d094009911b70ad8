/** Phones have the code installed; only browsers cache it for offline starts. */
export function registerServiceWorker(): void {}
