import { cacheAccount } from '../api/account';
import { api } from '../api/baseApi';
import {
  accountDeleted,
  deletionUnconfirmed,
  selectDataOwnerId,
  selectIsDeletionUnconfirmed,
  selectIsSessionExpired,
  selectUserId,
  sessionExpired,
  signedIn,
  signedOut,
} from './authSlice';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Dispatches `action`, which is `signedOut` or `sessionExpired`, and drops what it invalidates. */
function clearAccountData(action) {
  return async (dispatch, _getState, { platform }) => {
    dispatch(action);
    dispatch(api.util.resetApiState());
    // An expired session keeps its files, because its outbox refers to them.
    await Promise.allSettled([
      platform.notifications.cancelAll(),
      signedOut.match(action) && platform.files.clear(),
    ]);
  };
}

function endSession(action) {
  return (dispatch, _getState, { socket, tokenManager }) => {
    socket.close();
    return Promise.all([tokenManager.clear(), dispatch(clearAccountData(action))]);
  };
}

function enterAccount(userId) {
  return async (dispatch, getState) => {
    const dataOwnerId = selectDataOwnerId(getState());
    if (dataOwnerId !== null && dataOwnerId !== userId) {
      await dispatch(clearAccountData(signedOut()));
    }
    dispatch(signedIn(userId));
  };
}

/** Signs in from the keychain at start-up. The keychain, not the stored state, decides. */
export function restoreSession() {
  return async (dispatch, getState, { tokenManager }) => {
    await tokenManager.load().catch(error => console.warn('Cannot read the stored tokens', error));
    const userId = tokenManager.getUserId();
    if (userId) {
      await dispatch(enterAccount(userId));
    } else if (selectUserId(getState())) {
      await dispatch(clearAccountData(sessionExpired()));
    }
  };
}

/** Signs in with the reply of `POST /auth/verify`. */
export function startSession({ accessToken, refreshToken, user }) {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.save({ accessToken, refreshToken });
    await dispatch(enterAccount(user.id));
    dispatch(cacheAccount(user));
  };
}

/**
 * Ends a session that the server refuses. The outbox waits for the same member, unless the refusal
 * confirms a deletion whose reply was lost.
 */
export function expireSession() {
  return (dispatch, getState) =>
    dispatch(
      selectIsDeletionUnconfirmed(getState()) ? finishDeletion() : endSession(sessionExpired()),
    );
}

/** Removes the account from this device without telling the server, as after its deletion. */
export function forgetAccount() {
  return endSession(signedOut());
}

/** Signs out, also when the server cannot be reached: its tokens then lapse unused. */
export function signOut() {
  return async (dispatch, _getState, { sendRequest, socket }) => {
    socket.close();
    const request = { method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS };
    await Promise.allSettled([sendRequest(request)]);
    await dispatch(forgetAccount());
  };
}

/**
 * Deletes the account, then removes it from this device. It is no mutation, because the server
 * closes the socket before it replies, and the reset that follows would abort a mutation.
 */
export function deleteAccount() {
  return async (dispatch, getState, { sendRequest }) => {
    try {
      await sendRequest({ method: 'DELETE', url: '/users/me' });
    } catch (error) {
      const isRefused = error.status !== null && error.status < 500;
      if (isRefused) {
        throw error;
      }
      // Without the API's reply, only the end of the session shows that the account is deleted.
      if (!selectIsSessionExpired(getState())) {
        dispatch(deletionUnconfirmed());
        throw error;
      }
    }
    await dispatch(finishDeletion());
  };
}

function finishDeletion() {
  return async dispatch => {
    await dispatch(forgetAccount());
    dispatch(accountDeleted());
  };
}
