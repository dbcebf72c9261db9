import { createSlice } from '@reduxjs/toolkit';

/** Settings of the device, which outlive a sign-out. */
export const settingsSlice = createSlice({
  name: 'settings',
  // A `language` of null follows the device.
  initialState: { language: null },
  reducers: {
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: { selectLanguage: state => state.language },
});

export const { languageChanged } = settingsSlice.actions;
export const { selectLanguage } = settingsSlice.selectors;
