import * as fc from 'fast-check';
import { packGivens, unpackGivens } from '../packing.js';

const digit = fc.integer({ min: 1, max: 9 });
const pair = fc.oneof(fc.constant([0, 0]), fc.tuple(digit, digit));

const symmetricGivens = fc
  .tuple(fc.array(pair, { minLength: 40, maxLength: 40 }), fc.nat(9))
  .map(([pairs, middle]) => pairs.reduce((inner, [near, far]) => `${near}${inner}${far}`, middle));

test('any symmetric givens come back from packing as they were', () => {
  fc.assert(
    fc.property(symmetricGivens, (givens) => {
      expect(unpackGivens(packGivens(givens))).toBe(givens);
    }),
    { seed: 1, examples: [['0'.repeat(81)], ['9'.repeat(81)]] },
  );
});

test('givens that are not symmetric are refused', () => {
  expect(() => packGivens('1'.padEnd(81, '0'))).toThrow('not symmetric');
});
