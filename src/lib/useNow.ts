import { useEffect, useState } from 'react';
import { getNow } from './clock';

/** Returns the server's time and re-renders every `intervalMs`. Call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
