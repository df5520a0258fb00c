import { useEffect, useMemo, useRef } from 'react';
import { controls } from '../services/touch/thumbs.js';
import { touchProps } from '../services/touch/touchProps';

/**
 * The props for a cell's or a key's TapArea, with which it answers two thumbs at once.
 * `onPress(isHeld)` must be stable.
 */
const useThumbs = (onPress) => {
  const ref = useRef(null);

  useEffect(() => {
    controls.set(onPress, ref.current);
    return () => controls.delete(onPress);
  }, [onPress]);

  return useMemo(() => ({ ref, repeats: true, ...touchProps(onPress) }), [onPress]);
};

export default useThumbs;
