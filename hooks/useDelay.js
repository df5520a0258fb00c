import { useEffect, useState } from 'react';
import useReducedMotion from './useReducedMotion.js';

/** Turns true once an animation has had this long to play: at once, with reduced motion. */
const useDelay = (ms) => {
  const [isOver, setIsOver] = useState(useReducedMotion());

  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);

  return isOver;
};

export default useDelay;
