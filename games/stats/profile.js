import { keyedBy } from '../../utils/collections.js';

export const SCORES = ['focus', 'logic', 'memory'];

export const NO_PROFILE = { focus: 0, logic: 0, memory: 0, updatedAt: null, lastSerial: 0 };

export const targetTimeMs = (rating) => (120 + 15 * rating) * 1000;

const samplesOf = ({ timeMs, mistakes, notesUsed, emptyCells, rating }) => ({
  focus: (100 * targetTimeMs(rating)) / timeMs,
  logic: rating * (1 - 0.1 * mistakes),
  memory: 100 - (notesUsed / emptyCells) * 50,
});

const clamp = (sample) => Math.min(100, Math.max(0, sample));

/** Each solve moves each score a fifth of the way to that solve's own. */
export const updateProfile = (profile, solve, updatedAt) => {
  const samples = samplesOf(solve);
  const moved = (score) => Math.round(profile[score] * 0.8 + clamp(samples[score]) * 0.2);
  return { ...keyedBy(SCORES, moved), updatedAt };
};
