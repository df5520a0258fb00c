/** Has the service worker store the whole app. It is tried again whenever the network returns. */
export const prepareForOffline = () => {
  // Only an export has a service worker, and browsers allow one only on https and localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  window.addEventListener('online', prepareForOffline);
  navigator.serviceWorker.register('service-worker.js').catch(() => {});
};
