/**
 * A new build is downloaded behind the running one, and takes over at the next launch. Any sooner, it would remove
 * the parts that the running one has yet to load, or cost the user what they are typing.
 */
async function registerWorker(workers: ServiceWorkerContainer): Promise<void> {
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) {
    workers.addEventListener('controllerchange', () => window.location.reload(), { once: true });
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await workers.register('/sw.js');
}

/** Lets the page open without a network, and asks the browser not to clear its storage when the disk runs low. */
export function keepAppOffline(): void {
  if (__DEV__ || !window.isSecureContext) return;
  // A private window may refuse either, and the app then works for as long as it stays open.
  void Promise.allSettled([registerWorker(navigator.serviceWorker), navigator.storage.persist()]);
}
