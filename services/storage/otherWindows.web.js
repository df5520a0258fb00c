import { KEY_PREFIX } from './format.js';

// One save can be many writes, so the listener waits for a lull.
const LULL_MS = 50;

/** Browser tabs share one store. A tab that missed a save would write old progress over it. */
export const onSaveElsewhere = (listener) => {
  let timer;
  const onStorage = ({ key }) => {
    if (!key?.startsWith(KEY_PREFIX)) return;
    clearTimeout(timer);
    timer = setTimeout(listener, LULL_MS);
  };
  // A page hears no storage events while it waits in the browser's back-forward cache.
  const onPageShow = ({ persisted }) => persisted && listener();

  window.addEventListener('storage', onStorage);
  window.addEventListener('pageshow', onPageShow);
  return () => {
    clearTimeout(timer);
    window.removeEventListener('storage', onStorage);
    window.removeEventListener('pageshow', onPageShow);
  };
};
