import { useEffect, useState } from 'react';
import { getNow, useClockStore } from './clock';

/** Returns the server's time and re-renders every `intervalMs`. Call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = useClockStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
