import { createSlice } from '@reduxjs/toolkit';

const MAX_DRAFT_COUNT = 100;

/** The text that the member has typed but not sent in each chat, most recently edited first. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { drafts: [] },
  reducers: {
    draftChanged(state, { payload: { userId, text } }) {
      const otherDrafts = state.drafts.filter(draft => draft.userId !== userId);
      state.drafts = text
        ? [{ userId, text }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT)
        : otherDrafts;
    },
  },
  selectors: {
    selectDraft: (state, userId) => state.drafts.find(draft => draft.userId === userId)?.text ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
