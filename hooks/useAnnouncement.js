import { useEffect } from 'react';
import { announce } from '../services/announcer';

// Covered screens stay mounted, so several components may be showing the same status.
const shown = [];

/**
 * Has a screen reader say a status once, when it appears or changes. A falsy `text` says nothing.
 * Use it in place of `role="status"`, which is silent on phones, and `aria-live`, silent on iOS.
 */
const useAnnouncement = (text) => {
  useEffect(() => {
    if (!text) return undefined;
    if (!shown.includes(text)) announce(text);
    shown.push(text);
    return () => {
      shown.splice(shown.indexOf(text), 1);
    };
  }, [text]);
};

export default useAnnouncement;
