import { UNITS } from '../../engine/units.js';
import { range } from '../../utils/collections.js';

/** The cycle lengths of the permutation that takes each digit of a line to the one beside it. */
function cyclesBetween(line, other) {
  const lengths = [];
  const seen = new Set();
  for (const start of line) {
    const before = seen.size;
    for (let digit = start; !seen.has(digit); digit = other[line.indexOf(digit)]) seen.add(digit);
    if (seen.size > before) lengths.push(seen.size - before);
  }
  return lengths.sort().join('');
}

function describeLines(lines) {
  const describeLine = (line, index) =>
    lines
      .map(
        (other, at) =>
          (Math.floor(at / 3) === Math.floor(index / 3) ? '=' : '') + cyclesBetween(line, other),
      )
      .sort()
      .join(' ');
  return lines.map(describeLine).sort().join('/');
}

/**
 * A text that a solution grid keeps when its digits are relabelled, its lines, bands or stacks are
 * shuffled, or it is turned. Boards whose solutions differ in it cannot be copies of each other.
 */
export function fingerprintOf(solution) {
  const lineAt = (unit) => UNITS[unit].map((cell) => solution[cell]);
  return [range(9), range(9, 9)]
    .map((units) => describeLines(units.map(lineAt)))
    .sort()
    .join('|');
}
