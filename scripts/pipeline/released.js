// The daily, campaign and endless boards are released, and never change. Saved games refer to them
// by their place, and players on every version must get the same board for a date.
import { createHash } from 'node:crypto';

/** The SHA-256 of each released file in data/. */
export const RELEASED_HASHES = {
  daily: 'd703ebe23835b62427e9de5da028afcdd5cebc7ecd3bbda73c6819c5ddfb878b',
  campaign: '045987827b4ba15a2e42884e99553958c51cab6efd632fd10cffb1b1fb06e977',
  endless: '1eed359c4ae1344fdd4f3e4350e554de9c71a7f0945a3835f39a88ba39b22528',
};

export const hashOf = (text) => createHash('sha256').update(text).digest('hex');

/** A set as its file holds it: one entry a line, so that a diff shows which boards changed. */
export const textOfSet = (entries) =>
  `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;

/** A sentence for each of { daily, campaign, endless } that is not as it was released. */
export const changesToReleased = (sets) =>
  Object.keys(RELEASED_HASHES)
    .filter((set) => hashOf(textOfSet(sets[set])) !== RELEASED_HASHES[set])
    .map((set) => `${set} differs from the released boards, which must never change`);
