import * as fc from 'fast-check';
import { edited } from './launch.js';

const NUMBERS = [0, 1, 3, 80, 940, -1, 0.5, Number.MAX_SAFE_INTEGER, 1e308];
const TEXTS = [
  '',
  'constructor',
  '__proto__',
  'endless',
  'xyChain',
  'p20-l15',
  'depth-940',
  `depth-${'9'.repeat(400)}`,
  '0000-01-01',
  '1027-01-02',
  '2026-11-31',
  '2027-01-06',
  '9999-12-31',
  '9999-12',
  '+275760-09-13T00:00:00.000Z',
  '0'.repeat(81),
];
const ANYTHING = [...NUMBERS, ...TEXTS, true, false, null, [], {}];

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? fc.constantFrom(...Object.keys(value)).chain((key) => {
        const isEmpty = value[key] && Object.keys(value[key]).length === 0;
        return (isEmpty ? fc.constant([]) : pathsIn(value[key])).map((path) => [key, ...path]);
      })
    : fc.constant([]);

const withOneDigitChanged = (text) =>
  fc
    .tuple(fc.nat(text.length - 1), fc.nat(9))
    .map(([at, digit]) => [...text].with(at, digit).join(''));

/** Mostly a value of the same type, since those get past a check of the shape. */
const insteadOf = (value) => {
  const alike = {
    number: () => fc.constantFrom(...NUMBERS, value - 1, value + 1),
    string: () => fc.oneof(fc.constantFrom(...TEXTS), withOneDigitChanged(value)),
    boolean: () => fc.constant(!value),
    object: () => fc.constantFrom(...ANYTHING),
  }[typeof value]();
  return fc.oneof({ arbitrary: alike, weight: 5 }, fc.constantFrom(...ANYTHING));
};

/** An arbitrary of `{ key, path, value, entries }`: the entries with one value in one record changed. */
export const withOneValueChanged = (healthy) =>
  fc.constantFrom(...healthy).chain(([key, text]) => {
    const valueAt = (data, path) => path.reduce((inner, step) => inner[step], data);
    const { data } = JSON.parse(text);
    return pathsIn(data).chain((path) =>
      insteadOf(valueAt(data, path)).map((value) => ({
        key,
        path,
        value,
        entries: edited(
          healthy,
          key,
          (copy) => (valueAt(copy, path.slice(0, -1))[path.at(-1)] = value),
        ),
        [fc.toStringMethod]: () => `${key} ${path.join('.')} = ${JSON.stringify(value)}`,
      })),
    );
  });
