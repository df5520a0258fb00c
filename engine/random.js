/**
 * A seeded source of chance (Chris Doty-Humphrey's sfc32): `random(count)` gives 0 to count - 1.
 * Its 128 bits of state keep the streams of thousands of different seeds apart.
 */
export function createRandom(seed) {
  let [a, b, c, counter] = [0, 0, 0, 1];

  function next() {
    const result = (a + b + counter) | 0;
    counter = (counter + 1) | 0;
    a = b ^ (b >>> 9);
    b = (c + (c << 3)) | 0;
    c = (((c << 21) | (c >>> 11)) + result) | 0;
    return result >>> 0;
  }

  for (const character of String(seed)) {
    a ^= character.codePointAt(0);
    for (let stir = 0; stir < 12; stir++) next();
  }
  return (count) => Math.floor((next() / 2 ** 32) * count);
}

export function shuffled(items, random) {
  const result = items.slice();
  for (let last = result.length - 1; last > 0; last--) {
    const other = random(last + 1);
    const item = result[last];
    result[last] = result[other];
    result[other] = item;
  }
  return result;
}
