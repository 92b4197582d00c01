const FIRST_MS = 500;
const LONGEST_MS = 10_000;

/** Doubles per attempt, and is spread so that phones do not return together. */
export function backoffMs(attempt) {
  const ceiling = Math.min(FIRST_MS * 2 ** (attempt - 1), LONGEST_MS);
  return Math.round(ceiling * (0.5 + Math.random() / 2));
}
