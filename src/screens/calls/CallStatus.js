import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { useFormatters } from '../../hooks';
import { joinParts } from '../../utils';

const TICK_INTERVAL_MS = 1000;

function useElapsedSeconds({ connectedAt, endedAt }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connectedAt]);
  return connectedAt && Math.max(0, Math.floor(((endedAt ?? now) - connectedAt) / 1000));
}

function getStatusKey({ phase, kind, endReason, connectedAt }) {
  if (phase === 'incoming') {
    return `calls.incoming.${kind}`;
  }
  if (phase !== 'ended') {
    return `calls.phases.${phase}`;
  }
  return `calls.endReasons.${endReason === 'failed' && connectedAt ? 'dropped' : endReason}`;
}

/** The call's phase in words, or its timer while it is connected. Also takes the props of Text. */
export function CallStatus({ call, ...textProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const elapsedSeconds = useElapsedSeconds(call);
  const duration = elapsedSeconds !== null && formatDuration(elapsedSeconds);

  if (call.phase === 'connected') {
    return (
      <Text role="timer" weight="semiBold" tabular {...textProps}>
        {duration}
      </Text>
    );
  }
  return (
    <Text aria-live="polite" weight="semiBold" {...textProps}>
      {joinParts([t(getStatusKey(call)), call.phase === 'ended' && duration])}
    </Text>
  );
}
