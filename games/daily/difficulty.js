import { rankOf } from '../../engine/ladder.js';
import { shiftDate, weekdayOf } from '../../utils/dates.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';

/** Each difficulty, with the hardest technique that it covers. */
const HARDEST = {
  easy: 'hiddenSingle',
  medium: 'lockedCandidates',
  hard: 'xWing',
  expert: 'xyChain',
};

export const DIFFICULTIES = Object.keys(HARDEST);

export const difficultyOf = ({ hardestTechnique }) =>
  DIFFICULTIES.find((difficulty) => rankOf(hardestTechnique) <= rankOf(HARDEST[difficulty]));

/** On a hard day, the latest Monday, whose board is the week's easiest. */
export const easierDate = (today) => {
  const isHard = ['hard', 'expert'].includes(difficultyOf(dailyPuzzle(today)));
  const monday = shiftDate(today, -((weekdayOf(today) + 6) % 7));
  return isHard && isPlayableDate(monday, today) ? monday : undefined;
};
