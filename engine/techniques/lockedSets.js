// Naked subsets, hidden subsets and fish are one argument about a 9×9 table. Nine members each
// need one of nine options, and no two can share. If N members have only N options between them
// they use those up, so every other member loses them.
//
//                  members            options
//   naked subset   cells of a unit    digits
//   hidden subset  digits             cells of a unit
//   fish           rows, for a digit  columns (or the other way round)
import { lowestIndex, sizeOf } from '../candidates.js';
import { tablesOf } from '../tables.js';

// The options of each member, for the table being searched.
const table = new Uint16Array(9);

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

/** Tries every way to grow `members` to `size` from the `eligible` ones. */
function extend(sets, view, size, eligible, members, options) {
  for (let rest = eligible; rest !== 0; rest &= rest - 1) {
    const moreOptions = options | table[lowestIndex(rest)];
    if (sizeOf(moreOptions) > size) continue;
    const moreMembers = members | (rest & -rest);
    if (sizeOf(moreMembers) < size) {
      extend(sets, view, size, rest & (rest - 1), moreMembers, moreOptions);
    } else {
      const losses = lossesTo(moreMembers, moreOptions);
      if (losses.length === 0) continue;
      sets.push({ view, members: moreMembers, options: moreOptions, losses });
    }
  }
}

/** Adds the sets of one table that take an option from some other member. */
function addLockedSets(sets, masks, view, size) {
  const { indexes } = view;
  let eligible = 0;
  for (let member = 0; member < 9; member++) {
    const options = masks[indexes[member]];
    table[member] = options;
    eligible |= (Number(options !== 0) & Number(sizeOf(options) <= size)) << member;
  }
  if (sizeOf(eligible) >= size) extend(sets, view, size, eligible, 0, 0);
}

const patternOf = ({ digits, units }) => `${digits} in ${units}`;

/**
 * Builds a technique from one reading of the table:
 *   masksOf(tables)       the array that holds the members' options
 *   openCountsOf(tables)  how many members are unsettled, by a view's `subject`
 *   views                 the tables to search: each has a `subject` (its unit or digit), and the
 *                         `indexes` of its nine members in the masks
 *   viewOf(deduction)     the view that a deduction came from
 *   describe(tables, { view, members, options, losses })  its cells, digits, units, eliminations
 */
export function lockedSetTechnique(technique, size, reading) {
  const { masksOf, openCountsOf, views, viewOf, describe } = reading;

  const deductionsOf = (tables, sets) =>
    sets.map((set) => {
      const { cells, digits, units, eliminations } = describe(tables, set);
      return { technique, cells, digits, units, eliminations, placement: null };
    });

  return {
    find(grid) {
      const tables = tablesOf(grid);
      const masks = masksOf(tables);
      const openCounts = openCountsOf(tables);
      const sets = [];
      for (const view of views) {
        // What a set leaves over is a set too, with the table read the other way. Where that one
        // is the smaller, an easier technique has already made the same eliminations.
        if (openCounts[view.subject] >= size * 2) addLockedSets(sets, masks, view, size);
      }
      return deductionsOf(tables, sets);
    },

    recheck(grid, deduction) {
      const tables = tablesOf(grid);
      const sets = [];
      addLockedSets(sets, masksOf(tables), viewOf(deduction), size);
      return deductionsOf(tables, sets).find((other) => patternOf(other) === patternOf(deduction));
    },
  };
}
