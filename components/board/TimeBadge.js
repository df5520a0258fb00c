import { useEffect, useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { clockText } from '../../utils/durations.js';
import Badge from './Badge.js';

/** Owns its tick, so that a second passing renders nothing else. */
const TimeBadge = ({ stopwatch, isRunning }) => {
  const { t } = useLocale();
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

  return <Badge testID="board-timer" caption={t('board.time')} label={clockText(elapsedMs)} />;
};

export default TimeBadge;
