/** In Chromium, NetInfo listens for a change of connection type, which going offline need not be. */
export function watchNetwork(listener: (seemsReachable: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
