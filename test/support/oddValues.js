// Input that no form of ours sends. The random part is seeded, so a failure repeats.
import fc from 'fast-check';

export const sample = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: 420, numRuns });

const AWKWARD_TEXTS = [
  '',
  'a\0b',
  "%_\\'; -- 😀 \ud800",
  '__proto__',
  'x'.repeat(3000),
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];

/** For a query or a file, where numbers are text too. */
export const ODD_TEXTS = [
  ...AWKWARD_TEXTS,
  ' ',
  'constructor',
  'NaN',
  '-1',
  '1e999',
  '99999999999999999999',
  ...sample(fc.string({ unit: 'binary', minLength: 1 }), 2),
];

export const ODD_VALUES = [
  ...AWKWARD_TEXTS,
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  1e-300,
  [],
  [[null]],
  {},
  { length: 1e9 },
];

/** Copies of `value` in which one part, at any depth, is each of `odd` in turn. */
export function* spoiled(value, odd) {
  for (const [key, part] of Object.entries(value)) {
    const isNested = typeof part === 'object' && !Buffer.isBuffer(part);
    for (const other of [...odd, ...(isNested ? spoiled(part, odd) : [])]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: other,
      });
    }
  }
}

const edit = fc.record({
  at: fc.nat(),
  cut: fc.oneof(fc.nat(12), fc.nat(12), fc.nat()),
  put: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(...ODD_TEXTS, '"', ',', '\n', '\r', '{', ']'),
  ),
});

/** Copies of `bytes`, each with a few stretches cut out or written over. */
export const damaged = (bytes, count) =>
  sample(fc.array(edit, { minLength: 1, maxLength: 3 }), count).map(edits =>
    edits.reduce((copy, { at, cut, put }) => {
      const start = at % (copy.length + 1);
      return Buffer.concat([
        copy.subarray(0, start),
        Buffer.from(put),
        copy.subarray(start + cut),
      ]);
    }, Buffer.from(bytes)),
  );
