import { createSlice } from '@reduxjs/toolkit';

import { usersApi } from '../api/account';

export const authSlice = createSlice({
  name: 'auth',
  // `userId` owns the data on the device. It outlives an expired session, as the outbox does.
  initialState: { isSignedIn: false, userId: null },
  reducers: {
    signedIn: (_state, { payload: userId }) => ({ isSignedIn: true, userId }),
    signedOut: () => ({ isSignedIn: false, userId: null }),
    sessionExpired: state => ({ ...state, isSignedIn: false }),
    deletionUnconfirmed: state => ({ ...state, isDeletionUnconfirmed: true }),
    accountDeleted: state => ({ ...state, isAccountDeleted: true }),
  },
  extraReducers(builder) {
    // An account that loads was not deleted.
    builder.addMatcher(usersApi.endpoints.getAccount.matchFulfilled, state => {
      delete state.isDeletionUnconfirmed;
    });
  },
  selectors: {
    selectUserId: state => (state.isSignedIn ? state.userId : null),
    selectDataOwnerId: state => state.userId,
    selectIsSessionExpired: state => !state.isSignedIn && state.userId !== null,
    selectIsDeletionUnconfirmed: state => state.isDeletionUnconfirmed === true,
    selectIsAccountDeleted: state => state.isAccountDeleted === true,
  },
});

export const { signedIn, signedOut, sessionExpired, deletionUnconfirmed, accountDeleted } =
  authSlice.actions;
export const {
  selectUserId,
  selectDataOwnerId,
  selectIsSessionExpired,
  selectIsDeletionUnconfirmed,
  selectIsAccountDeleted,
} = authSlice.selectors;
