import { createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * `key` is the idempotency key. Only a reservation uses it up, so no timeout,
 * restart or edit of the cart can lead to a second one. `unanswered` is the
 * request last sent with it, until the server says what became of it.
 */
const initialState = { key: null, unanswered: null };

const slice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    /** `{ request, fromCart }` */
    confirmSent: {
      prepare: payload => ({ payload, meta: { key: nanoid() } }),
      reducer(state, { payload, meta }) {
        state.key ??= meta.key;
        state.unanswered = payload.request;
      },
    },
    confirmRefused(state) {
      state.unanswered = null;
    },
    /** Takes the reservation that the key made. */
    keyUsed: () => initialState,
  },
});

export const { confirmSent, confirmRefused, keyUsed } = slice.actions;
export const selectCheckout = state => state.checkout;
export default slice.reducer;
