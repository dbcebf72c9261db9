import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  // `userId` owns the data on the device. It outlives an expired session, as the outbox does.
  initialState: { isSignedIn: false, userId: null },
  reducers: {
    signedIn: (_state, { payload: userId }) => ({ isSignedIn: true, userId }),
    signedOut: () => ({ isSignedIn: false, userId: null }),
    sessionExpired: state => ({ ...state, isSignedIn: false }),
    accountDeleted: state => ({ ...state, isAccountDeleted: true }),
  },
  selectors: {
    selectUserId: state => (state.isSignedIn ? state.userId : null),
    selectDataOwnerId: state => state.userId,
    selectIsSessionExpired: state => !state.isSignedIn && state.userId !== null,
    selectIsAccountDeleted: state => state.isAccountDeleted === true,
  },
});

export const { signedIn, signedOut, sessionExpired, accountDeleted } = authSlice.actions;
export const { selectUserId, selectDataOwnerId, selectIsSessionExpired, selectIsAccountDeleted } =
  authSlice.selectors;
