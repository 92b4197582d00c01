// Every screen keeps the one address, so history names no store, product or
// order. Navigation still adds an entry per screen, which makes Back work.
export const linking = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
