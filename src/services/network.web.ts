// In Chromium, NetInfo listens only to `navigator.connection`, which can miss the return to online.
export function observeNetwork(onChange: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = () => onChange(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}
