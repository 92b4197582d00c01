import storage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, isAnyOf } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import cart from './cart';
import checkout from './checkout';
import clock from './clock';
import { versioning } from './migrations';
import offlineIndex from './offlineIndex';
import outbox from './outbox';
import preferences from './preferences';
import session, { signedIn, signedOut } from './session';

const SAVED = {
  session,
  cart,
  checkout,
  preferences,
  offlineIndex,
  outbox,
  clock,
};

const slices = combineReducers(SAVED);

export const SAVED_AT = { key: 'app', storage };

const changesUser = isAnyOf(signedIn, signedOut);

// Only the slices named here pass from one user to the next.
const rootReducer = (state, action) =>
  slices(
    changesUser(action) ? { outbox: state.outbox, clock: state.clock } : state,
    action,
  );

/** `services` is the third argument of every thunk. */
export const createStore = services =>
  configureStore({
    reducer: persistReducer(
      {
        ...SAVED_AT,
        whitelist: Object.keys(SAVED),
        // The default gives up on a slow disk, then saves over what it holds.
        timeout: 0,
        ...versioning(),
      },
      rootReducer,
    ),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // redux-persist's own actions carry functions.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
