import { useToday } from '../contexts/ClockContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { dayStatus } from '../games/daily/records.js';

/** Gives a function from a date to its mark in the calendar. */
const useDayStatus = () => {
  const today = useToday();
  const dailies = useSaved('dailies');
  const games = useSaved('games');
  return (date) => dayStatus({ dailies, games }, date, today);
};

export default useDayStatus;
