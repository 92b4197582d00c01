import { createSlice } from '@reduxjs/toolkit';

const NO_ENTRIES = [];

// Unsent work, oldest first, by driver id. It outlives a sign-out.
const slice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    entryQueued(state, { payload: { driverId, entry } }) {
      state[driverId] = [...(state[driverId] ?? []), entry];
    },
    entrySent(state, { payload: { driverId, id } }) {
      state[driverId] = (state[driverId] ?? []).filter(
        entry => entry.id !== id,
      );
      if (state[driverId].length === 0) {
        delete state[driverId];
      }
    },
  },
});

export const { entryQueued, entrySent } = slice.actions;
export const selectOutbox = state =>
  state.outbox[state.session.user?.id] ?? NO_ENTRIES;
export default slice.reducer;
