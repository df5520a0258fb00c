// Naked subsets, hidden subsets and fish are one argument about a 9×9 table. Nine members each
// need one of nine options, and no two can share. If N members have only N options between them
// they use those up, so every other member loses them.
//
//                  members            options
//   naked subset   cells of a unit    digits
//   hidden subset  digits             cells of a unit
//   fish           rows, for a digit  columns (or the other way round)
import { lowestIndex, SIZES } from '../candidates.js';

// Scratch space, so that a search that finds nothing allocates nothing.
const table = [0, 0, 0, 0, 0, 0, 0, 0, 0];

function lossesTo(members, options) {
  const losses = [];
  for (let member = 0; member < 9; member++) {
    if (members & (1 << member)) continue;
    for (let rest = table[member] & options; rest !== 0; rest &= rest - 1) {
      losses.push({ member, option: lowestIndex(rest) });
    }
  }
  return losses;
}

function extend(sets, size, eligible, members, options) {
  for (let rest = eligible; rest !== 0; rest &= rest - 1) {
    const moreOptions = options | table[lowestIndex(rest)];
    if (SIZES[moreOptions] > size) continue;
    const moreMembers = members | (rest & -rest);
    if (SIZES[moreMembers] < size) {
      extend(sets, size, rest & (rest - 1), moreMembers, moreOptions);
    } else {
      const losses = lossesTo(moreMembers, moreOptions);
      if (losses.length > 0) sets.push({ members: moreMembers, options: moreOptions, losses });
    }
  }
}

function lockedSetsIn(masks, indexes, size) {
  let eligible = 0;
  let unsettled = 0;
  for (let member = 0; member < 9; member++) {
    const options = masks[indexes[member]];
    table[member] = options;
    if (options === 0) continue;
    unsettled++;
    if (SIZES[options] <= size) eligible |= 1 << member;
  }
  if (SIZES[eligible] < size || unsettled === size) return null;
  const sets = [];
  extend(sets, size, eligible, 0, 0);
  return sets;
}

/**
 * Builds a technique from one reading of the table:
 *   masksOf(grid)       the array that holds the members' options
 *   views               the tables to search, each with the `indexes` of its nine members there
 *   viewOf(deduction)   the view that a deduction came from
 *   describe(grid, view, { members, options, losses })   its cells, digits, units and eliminations
 */
export function lockedSetTechnique(technique, size, { masksOf, views, viewOf, describe }) {
  function findIn(grid, someViews) {
    const masks = masksOf(grid);
    const found = [];
    for (let index = 0; index < someViews.length; index++) {
      const view = someViews[index];
      const sets = lockedSetsIn(masks, view.indexes, size);
      if (sets === null || sets.length === 0) continue;
      for (const set of sets) {
        const { cells, digits, units, eliminations } = describe(grid, view, set);
        found.push({ technique, cells, digits, units, eliminations, placement: null });
      }
    }
    return found;
  }

  const patternOf = ({ digits, units }) => `${digits} in ${units}`;

  return {
    find: (grid) => findIn(grid, views),
    recheck: (grid, deduction) =>
      findIn(grid, [viewOf(deduction)]).find((other) => patternOf(other) === patternOf(deduction)),
  };
}
