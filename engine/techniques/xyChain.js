// Take a cell with two candidates and suppose that it is not the first. Then it is the second,
// which forces any two-candidate peer with that digit to its other one, and so on. If some cell
// down the chain is forced to the first digit, one end or the other holds that digit, and a cell
// that sees both ends cannot.
import { bitOf, lowestDigit, lowestIndex, sizeOf } from '../candidates.js';
import { slotOf, tablesOf } from '../tables.js';
import { CELL_COUNT, PEERS, sees, UNIT_BITS, UNITS, UNITS_OF } from '../units.js';

// A node is a two-candidate cell set to one of its digits: `cell * 2` for the lower, and
// `cell * 2 + 1` for the higher. So `node >> 1` is its cell and `node ^ 1` is its alternative.
const NODE_COUNT = CELL_COUNT * 2;
const MOST_PEERS = 20;

// Scratch space: the graph of which node forces which, and one breadth-first search through it.
const digitOf = new Uint8Array(NODE_COUNT);
const forcedCount = new Uint8Array(NODE_COUNT);
const forced = new Uint8Array(NODE_COUNT * MOST_PEERS);
const lengthTo = new Uint8Array(NODE_COUNT);
const cameFrom = new Uint8Array(NODE_COUNT);
const queue = new Uint8Array(NODE_COUNT);

function addForcing(from, to) {
  forced[from * MOST_PEERS + forcedCount[from]++] = to;
}

/** Builds the graph and returns its nodes. */
function linkNodes({ candidates }) {
  const nodes = [];
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const mask = candidates[cell];
    if (sizeOf(mask) !== 2) continue;
    const low = cell * 2;
    digitOf[low] = lowestDigit(mask);
    digitOf[low + 1] = lowestDigit(mask & (mask - 1));
    forcedCount[low] = forcedCount[low + 1] = 0;
    for (let index = 0; index < nodes.length; index += 2) {
      const other = nodes[index];
      if ((UNIT_BITS[cell] & UNIT_BITS[other >> 1]) === 0) continue;
      for (let shared = mask & candidates[other >> 1]; shared !== 0; shared &= shared - 1) {
        const digit = lowestDigit(shared);
        const here = digitOf[low] === digit ? low : low + 1;
        const there = digitOf[other] === digit ? other : other + 1;
        addForcing(here, there ^ 1);
        addForcing(there, here ^ 1);
      }
    }
    nodes.push(low, low + 1);
  }
  return nodes;
}

/** Whether a third cell that can hold the digit sees both ends. */
function endsTrapACell({ places }, first, last, digit) {
  for (let side = 0; side < 3; side++) {
    const unit = UNITS_OF[first][side];
    for (let rest = places[slotOf(unit, digit)]; rest !== 0; rest &= rest - 1) {
      const cell = UNITS[unit][lowestIndex(rest)];
      if (cell !== first && sees(cell, last)) return true;
    }
  }
  return false;
}

function cellsTo(end) {
  const cells = [];
  for (let node = end; cells.length < lengthTo[end]; node = cameFrom[node]) cells.push(node >> 1);
  return cells.reverse();
}

/** Adds the shortest useful chains from one node to `best`, unless it already has shorter ones. */
function searchFrom(tables, start, best) {
  const first = start >> 1;
  const digit = digitOf[start ^ 1];
  lengthTo.fill(0);
  lengthTo[start] = 1;
  queue[0] = start;
  for (let head = 0, tail = 1; head < tail && lengthTo[queue[head]] < best.length; head++) {
    const from = queue[head];
    for (let index = 0; index < forcedCount[from]; index++) {
      const node = forced[from * MOST_PEERS + index];
      if (lengthTo[node] !== 0) continue;
      lengthTo[node] = lengthTo[from] + 1;
      cameFrom[node] = from;
      queue[tail++] = node;

      // A chain reads the same from either end, so it is taken from the lower one only.
      const last = node >> 1;
      if (digitOf[node] !== digit || last <= first) continue;
      if (!endsTrapACell(tables, first, last, digit)) continue;
      if (lengthTo[node] < best.length) Object.assign(best, { length: lengthTo[node], chains: [] });
      best.chains.push({ cells: cellsTo(node), digit });
    }
  }
}

function followChain({ candidates }, cells, digit) {
  const links = [];
  let ruledOut = digit;
  for (let index = 0; index < cells.length; index++) {
    const mask = candidates[cells[index]];
    if (sizeOf(mask) !== 2 || (mask & bitOf(ruledOut)) === 0) return undefined;
    ruledOut = lowestDigit(mask ^ bitOf(ruledOut));
    if (index + 1 < cells.length) {
      links.push({ from: cells[index], to: cells[index + 1], digit: ruledOut });
    }
  }
  const eliminations = PEERS[cells[0]]
    .filter((cell) => candidates[cell] & bitOf(digit) && sees(cell, cells[cells.length - 1]))
    .map((cell) => ({ cell, digit }));
  if (ruledOut !== digit || eliminations.length === 0) return undefined;
  return {
    technique: 'xyChain',
    cells,
    digits: [digit],
    units: [],
    eliminations,
    placement: null,
    links,
  };
}

/**
 * Finds only the shortest chains on the grid. Those never pass through a cell twice: the loop
 * between the two visits would be a shorter chain, which removes a digit from that cell.
 */
export const xyChain = {
  find(grid) {
    const tables = tablesOf(grid);
    const best = { length: NODE_COUNT, chains: [] };
    for (const node of linkNodes(tables)) {
      if (forcedCount[node] > 0) searchFrom(tables, node, best);
    }
    return best.chains.map(({ cells, digit }) => followChain(tables, cells, digit));
  },
  recheck: (grid, { cells, digits }) => followChain(tablesOf(grid), cells, digits[0]),
};
