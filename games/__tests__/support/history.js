import { shiftDate } from '../../../utils/dates.js';
import { LEVEL_REFS } from '../../campaign/packs.js';
import { LAUNCH_DATE } from '../../daily/schedule.js';
import { Player } from './player.js';

/**
 * A keen player on `lastDate`, not yet having played that day. On each of the `days` before it they
 * solved five boards, the daily among them, and on every tenth they left a level unfinished.
 */
export const keenPlayer = (days, lastDate = shiftDate(LAUNCH_DATE, days)) => {
  const player = new Player().buysPremium();
  for (let day = 0; day < days; day++) {
    player.at(`${shiftDate(lastDate, day - days)}T12:00Z`).solvesQuickly(player.today, 612_345);
    for (const turn of [0, 1]) player.solvesQuickly(LEVEL_REFS[(2 * day + turn) % 300], 456_789);
    player.passesStages(2);
    if (day % 10 === 0)
      player
        .opens(LEVEL_REFS[(day / 10) % 300])
        .does('fillNotes')
        .fillsAllBut(20);
  }
  return player.at(`${lastDate}T12:00Z`);
};
