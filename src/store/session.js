import { createSlice, nanoid } from '@reduxjs/toolkit';

// The session token is not here: it lives in the keychain alone.
const initialState = { user: null, pushToken: null, lastNotificationId: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: {
      prepare: user => ({ payload: { user, pushToken: nanoid() } }),
      reducer: (_state, { payload }) => ({ ...initialState, ...payload }),
    },
    signedOut: () => initialState,
    userRefreshed(state, { payload: user }) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    notificationsSeen(state, { payload: id }) {
      state.lastNotificationId = id;
    },
  },
});

export const { signedIn, signedOut, userRefreshed, notificationsSeen } =
  slice.actions;
export const selectUser = state => state.session.user;
export default slice.reducer;
