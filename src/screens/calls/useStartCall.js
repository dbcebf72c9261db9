import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { callsApi } from '../../api/calls';
import { showErrorToast, useConfirm } from '../../components';
import { getErrorMessage } from '../../i18n';
import { callRequested, selectIsInCall } from '../../store/callSlice';
import { useConnectionActions } from '../connections/useConnectionActions';

/** Asks the server first, so that a refused call prompts for no device. Resolves an error or null. */
function requestCall(peer, kind) {
  return async (dispatch, getState) => {
    if (selectIsInCall(getState())) {
      return { code: 'already_in_call' };
    }
    const { data, error } = await dispatch(
      callsApi.endpoints.getCallPermission.initiate(
        { userId: peer.id },
        { forceRefetch: true, subscribe: false },
      ),
    );
    if (error || data.refusal) {
      return error ?? { code: data.refusal };
    }
    dispatch(callRequested({ peer, kind }));
    return null;
  };
}

/** Returns `startCall(member, kind)`, which calls, or says why it cannot and offers Connect. */
export function useStartCall() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { invite } = useConnectionActions();

  async function offerConnection(member, error) {
    const isConfirmed = await confirm({
      title: t('calls.needsContact'),
      message: getErrorMessage(error),
      confirmLabel: t('network.connect'),
    });
    if (isConfirmed) {
      await invite(member);
    }
  }

  return async function startCall(member, kind) {
    const error = await dispatch(requestCall(member, kind));
    if (error?.code === 'call_needs_contact') {
      await offerConnection(member, error);
    } else if (error) {
      showErrorToast(error);
    }
  };
}
