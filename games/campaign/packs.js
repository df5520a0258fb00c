import { puzzleAt } from '../../data/boards.js';
import { range } from '../../utils/collections.js';

export const TIERS = ['beginner', 'skilled', 'hard', 'expert', 'master'];
export const LEVELS_PER_PACK = 15;

const PACKS_PER_TIER = 4;
const FREE_PACKS = 4;

const PACK_NUMBERS = range(TIERS.length * PACKS_PER_TIER, 1);

const levelRef = (pack, level) => `p${pack}-l${level}`;

const levelRefsOf = (pack) => range(LEVELS_PER_PACK, 1).map((level) => levelRef(pack, level));

export const parseLevelRef = (ref) => {
  const [pack, level] = ref.match(/\d+/g).map(Number);
  return { pack, level };
};

const orderOf = (ref) => {
  const { pack, level } = parseLevelRef(ref);
  return (pack - 1) * LEVELS_PER_PACK + level - 1;
};

export const levelPuzzle = (ref) => puzzleAt('campaign', orderOf(ref), ref);

export const LEVEL_REFS = PACK_NUMBERS.flatMap(levelRefsOf);

/** Undefined before the first level. */
export const levelBefore = (ref) => LEVEL_REFS[orderOf(ref) - 1];

/** Undefined after the last level. */
export const levelAfter = (ref) => LEVEL_REFS[orderOf(ref) + 1];

export const PACKS = PACK_NUMBERS.map((index) => ({
  index,
  tier: TIERS[Math.floor((index - 1) / PACKS_PER_TIER)],
  techniqueId: levelPuzzle(levelRef(index, 1)).hardestTechnique,
  levelPuzzleIds: levelRefsOf(index),
  premium: index > FREE_PACKS,
}));

export const packOf = (ref) => PACKS[parseLevelRef(ref).pack - 1];
