import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time in milliseconds, kept current while the screen has focus, so a row turns overdue offline. */
export function useNow() {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useFocusEffect(
    useCallback(() => {
      let timer;
      function updateTime() {
        setNowMs(clock.now());
        timer = clock.setTimeout(updateTime, TICK_INTERVAL_MS);
      }
      updateTime();
      return () => clock.clearTimeout(timer);
    }, [clock]),
  );

  return nowMs;
}
