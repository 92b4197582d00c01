import { createSlice } from '@reduxjs/toolkit';

const NO_ENTRIES = [];

const entryIn = (state, { driverId, id }) =>
  state[driverId].find(entry => entry.id === id);

// What happened at doors, oldest first, by driver id. It outlives a sign-out.
// An entry is `{ id, reservationId, code, state, report }`, and its state is
// 'waiting', 'rejected' (with the server's `message`) or 'withReviewer'.
const slice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    entryQueued(state, { payload: { driverId, entry } }) {
      state[driverId] = [...(state[driverId] ?? []), entry];
    },
    entryRejected(state, { payload }) {
      Object.assign(entryIn(state, payload), {
        state: 'rejected',
        message: payload.message,
      });
    },
    entryRetried(state, { payload }) {
      entryIn(state, payload).state = 'waiting';
    },
    // The server has the report now, so the ID's details leave the phone.
    entryReferred(state, { payload }) {
      const entry = entryIn(state, payload);
      entry.state = 'withReviewer';
      entry.report = { status: entry.report.status };
    },
    entryRemoved(state, { payload: { driverId, id } }) {
      state[driverId] = (state[driverId] ?? []).filter(
        entry => entry.id !== id,
      );
      if (state[driverId].length === 0) {
        delete state[driverId];
      }
    },
  },
});

export const {
  entryQueued,
  entryRejected,
  entryRetried,
  entryReferred,
  entryRemoved,
} = slice.actions;
export const selectOutbox = state =>
  state.outbox[state.session.user?.id] ?? NO_ENTRIES;
export const isWaiting = entry => entry.state === 'waiting';
export default slice.reducer;
