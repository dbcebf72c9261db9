import { useCallback, useEffect, useState } from 'react';

function createCountdown(seconds) {
  return { endsAt: Date.now() + seconds * 1000, secondsLeft: seconds };
}

/** Returns `[secondsLeft, start]`. It reads the clock, so time in the background counts too. */
export function useCountdown(initialSeconds = 0) {
  const [{ endsAt, secondsLeft }, setCountdown] = useState(() => createCountdown(initialSeconds));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => {
      setCountdown({ endsAt, secondsLeft: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) });
    }, 1000);
    return () => clearInterval(interval);
  }, [endsAt, isRunning]);

  const start = useCallback(seconds => setCountdown(createCountdown(seconds)), []);
  return [secondsLeft, start];
}
