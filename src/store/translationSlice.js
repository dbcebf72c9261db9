import { createSlice } from '@reduxjs/toolkit';

export const translationSlice = createSlice({
  name: 'translation',
  initialState: { isAutomatic: false },
  reducers: {
    automaticTranslationChanged(state, { payload: isAutomatic }) {
      state.isAutomatic = isAutomatic;
    },
  },
  selectors: { selectIsTranslationAutomatic: state => state.isAutomatic },
});

export const { automaticTranslationChanged } = translationSlice.actions;
export const { selectIsTranslationAutomatic } = translationSlice.selectors;
