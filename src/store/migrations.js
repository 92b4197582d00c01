import { createMigrate } from 'redux-persist';

/**
 * `STEPS[n]` turns the saved state of version n - 1 into version n. Add one
 * whenever a saved slice changes shape; the version follows.
 */
const STEPS = { 1: state => state };

export function versioning(steps = STEPS) {
  const version = Math.max(...Object.keys(steps).map(Number));
  const upgrade = createMigrate(steps);
  return {
    version,
    async migrate(saved) {
      if (!saved) {
        return undefined;
      }
      // What cannot be read is fetched again; unsent handovers cannot be.
      const fresh = { _persist: saved._persist, outbox: saved.outbox ?? {} };
      if (saved._persist?.version > version) {
        return fresh;
      }
      return upgrade(saved, version).catch(() => fresh);
    },
  };
}
