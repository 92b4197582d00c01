import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  initialState: {
    addressId: null,
    area: null,
    mapsApp: null,
  },
  reducers: {
    addressChosen(state, { payload: addressId }) {
      state.addressId = addressId;
      state.area = null;
    },
    /** Where to browse from: a typed `{ line, lat, lng }`, or `{ followsDevice }`. */
    areaChosen(state, { payload: area }) {
      state.addressId = null;
      state.area = area;
    },
    mapsAppChosen(state, { payload: mapsApp }) {
      state.mapsApp = mapsApp;
    },
  },
});

export const { addressChosen, areaChosen, mapsAppChosen } = slice.actions;
export const selectPreferences = state => state.preferences;
export default slice.reducer;
