import { useEffect, useState } from 'react';
import { clockText } from '../../utils/durations.js';

/** Bare text that owns its tick, so that a second passing renders nothing else. */
const TimePlayed = ({ stopwatch, isRunning }) => {
  const [elapsedMs, setElapsedMs] = useState(stopwatch.read);

  useEffect(() => {
    let timer;
    const tick = () => {
      const now = stopwatch.read();
      setElapsedMs(now);
      if (isRunning) timer = setTimeout(tick, 1000 - (now % 1000));
    };
    tick();
    return () => clearTimeout(timer);
  }, [stopwatch, isRunning]);

  return clockText(elapsedMs);
};

export default TimePlayed;
