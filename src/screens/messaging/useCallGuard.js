import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { showToast } from '../../components';
import { selectIsInCall } from '../../store/callSlice';

/**
 * Keeps voice notes from taking the audio session of a call. Calls `onCallStarted` when one starts,
 * and returns `guardAction(action)`, whose result explains itself instead of running during one.
 */
export function useCallGuard(onCallStarted) {
  const { t } = useTranslation();
  const isInCall = useSelector(selectIsInCall);
  const handleCallStarted = useEffectEvent(onCallStarted);

  useEffect(() => {
    if (isInCall) {
      handleCallStarted();
    }
  }, [isInCall]);

  return action => (isInCall ? () => showToast(t('messaging.voice.duringCall'), 'info') : action);
}
