import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usersApi } from '../../api/account';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { showToast } from '../../components';
import { startSession } from '../../store/session';
import { CODE_LENGTH } from './CodeInput';
import { useCountdown } from './useCountdown';

const CODE_REFUSALS = ['code_wrong', 'code_expired', 'sign_in_locked'];

/**
 * The state of the code screen.
 *
 * @param {object} params
 * @param {{phone: string, country: string} | {email: string}} params.contact
 * @param {number} params.resendAfterSeconds
 * @param {boolean} params.isLanguageChosen Replaces the language of an existing account.
 */
export function useCodeVerification({ contact, resendAfterSeconds, isLanguageChosen }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [resendSeconds, startResendCountdown] = useCountdown(resendAfterSeconds);
  const [lockSeconds, startLockCountdown] = useCountdown();
  const { language } = i18n;

  function handleFailure(failure) {
    const isLocked = failure.code === 'sign_in_locked';
    if (isLocked) {
      startLockCountdown(failure.details.retryAfterSeconds);
    }
    // After any other failure, such as a lost connection, the same code can be sent again.
    if (CODE_REFUSALS.includes(failure.code)) {
      setCode('');
    }
    setError(isLocked ? null : failure);
  }

  async function submitCode(completeCode) {
    setIsVerifying(true);
    setError(null);
    try {
      const body = { ...contact, language, code: completeCode };
      const session = await verifyCode({ body }).unwrap();
      await dispatch(startSession(session));
      if (isLanguageChosen && session.user.language !== language) {
        dispatch(usersApi.endpoints.updateAccount.initiate({ body: { language } }));
      }
    } catch (failure) {
      handleFailure(failure);
      setIsVerifying(false);
    }
  }

  function changeCode(newCode) {
    if (isVerifying || newCode === code) {
      return;
    }
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  async function resendCode() {
    setError(null);
    try {
      const sentCode = await requestCode({ body: { ...contact, language } }).unwrap();
      startResendCountdown(sentCode.resendAfterSeconds);
      setCode('');
      showToast(t('auth.code.resent'));
    } catch (failure) {
      handleFailure(failure);
    }
  }

  return {
    code,
    error,
    isResending,
    isVerifying,
    lockSeconds,
    resendSeconds,
    changeCode,
    resendCode,
    submitCode,
  };
}
