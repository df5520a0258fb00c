import { KEY_PREFIX } from './format.js';

/** Browser tabs share one store. A tab that missed a save would write old progress over it. */
export const onSaveElsewhere = (listener) => {
  let settling;
  const onStorage = ({ key }) => {
    if (!key?.startsWith(KEY_PREFIX)) return;
    // One save can be many writes.
    clearTimeout(settling);
    settling = setTimeout(listener, 50);
  };
  window.addEventListener('storage', onStorage);
  return () => {
    clearTimeout(settling);
    window.removeEventListener('storage', onStorage);
  };
};
