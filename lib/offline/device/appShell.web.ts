/** Lets the page open without a network, and asks the browser not to clear its storage when the disk runs low. */
export function keepAppOffline(): void {
  if (__DEV__ || !window.isSecureContext) return;
  // A private window may refuse either, and the app then works for as long as it stays open.
  void Promise.allSettled([navigator.serviceWorker?.register('/sw.js'), navigator.storage.persist()]);
}
