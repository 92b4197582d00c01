import { createSlice } from '@reduxjs/toolkit';

// Below this, a difference is only the time that the call took.
const TOLERANCE_MS = 1000;

const slice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockCompared(state, { payload: offsetMs }) {
      if (Math.abs(offsetMs - state.offsetMs) > TOLERANCE_MS) {
        state.offsetMs = offsetMs;
      }
    },
  },
});

export const { clockCompared } = slice.actions;
/** The server's clock minus the phone's. */
export const selectClockOffset = state => state.clock.offsetMs;
export default slice.reducer;
