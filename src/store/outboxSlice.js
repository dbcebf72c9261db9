import { createSlice } from '@reduxjs/toolkit';

/** Messages that the server has not acknowledged yet, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [] },
  reducers: {
    messageQueued(state, { payload: message }) {
      state.messages.push(message);
    },
  },
  selectors: { selectUnsentMessageCount: state => state.messages.length },
});

export const { messageQueued } = outboxSlice.actions;
export const { selectUnsentMessageCount } = outboxSlice.selectors;
