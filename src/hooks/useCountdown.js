import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Counts down from `durationS`, starting on mount. */
export const useCountdown = (durationS) => {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingS, setRemainingS] = useState(durationS);
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    // Timers pause while the user reads the code in another app, so the clock is read each time.
    const interval = setInterval(() => {
      const elapsedS = Math.round((Date.now() - startedAt) / MS_PER_SECOND);
      setRemainingS(Math.max(durationS - elapsedS, 0));
    }, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [durationS, isRunning, startedAt]);

  const restartCountdown = () => {
    setStartedAt(Date.now());
    setRemainingS(durationS);
  };

  return { remainingS, restartCountdown };
};
