import { createSlice } from '@reduxjs/toolkit';
import { partialMatchKey } from '@tanstack/react-query';

export const MAX_ENTRIES = 80;
// Leaves room for the saved state in a browser's 5 MB and Android's 6 MB.
export const MAX_TOTAL_BYTES = 4_000_000;
// Android cannot read back a row of more than 2 MiB.
export const MAX_ENTRY_BYTES = 1_900_000;

function withinBounds(entries) {
  let total = 0;
  return entries.slice(0, MAX_ENTRIES).filter(entry => {
    total += entry.bytes;
    return total <= MAX_TOTAL_BYTES;
  });
}

// The answers kept for offline use, as `{ hash, bytes, fetchedAt }`, last
// fetched first. `hash` is react-query's: the query key as JSON.
const slice = createSlice({
  name: 'offlineIndex',
  initialState: [],
  reducers: {
    answerKept(entries, { payload: entry }) {
      const others = entries.filter(({ hash }) => hash !== entry.hash);
      return entry.bytes > MAX_ENTRY_BYTES
        ? others
        : withinBounds([entry, ...others]);
    },
    /** Takes every answer whose key starts with this query key off the disk. */
    answersForgotten: (entries, { payload: queryKey }) =>
      entries.filter(
        ({ hash }) => !partialMatchKey(JSON.parse(hash), queryKey),
      ),
  },
});

export const { answerKept, answersForgotten } = slice.actions;
export default slice.reducer;
