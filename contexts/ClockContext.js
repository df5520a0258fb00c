import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { readClock } from '../services/clock.js';

const ClockContext = createContext(null);
const TodayContext = createContext(null);

/** `{ now, today, minutesLeft }`, which changes every minute. */
export const useClock = () => useContext(ClockContext);

export const useToday = () => useContext(TodayContext);

export const ClockProvider = ({ children }) => {
  const [clock, setClock] = useState(readClock);

  useEffect(() => {
    let timer;
    // On the minute, so that midnight is noticed as it comes.
    const schedule = () => {
      clearTimeout(timer);
      timer = setTimeout(tick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    };
    const tick = () => {
      setClock(readClock());
      schedule();
    };
    schedule();
    const waking = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, []);

  return (
    <TodayContext value={clock.today}>
      <ClockContext value={clock}>{children}</ClockContext>
    </TodayContext>
  );
};
