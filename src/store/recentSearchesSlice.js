import { createSlice } from '@reduxjs/toolkit';

const MAX_SEARCH_COUNT = 8;

/** The member's latest catalogue searches, newest first. They stay on the device. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { texts: [] },
  reducers: {
    searchAdded(state, { payload: text }) {
      const otherTexts = state.texts.filter(other => other.toLowerCase() !== text.toLowerCase());
      state.texts = [text, ...otherTexts].slice(0, MAX_SEARCH_COUNT);
    },
    searchesCleared(state) {
      state.texts = [];
    },
  },
  selectors: { selectRecentSearches: state => state.texts },
});

export const { searchAdded, searchesCleared } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
