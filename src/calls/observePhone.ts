import { isEqual } from 'es-toolkit';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { getSession, useSessionStore, type Session } from '@/session/sessionStore';
import { usePhoneStore, type PhoneState } from './phoneStore';

/**
 * An effect outside React, which keeps running while Android shows no screen. `runEffect` is called now and whenever
 * the selected value changes, after the cleanup that it returned last. If it returns a cleanup, it must not change
 * the selected value itself.
 */
export function observePhone<Value>(
  selectValue: (phone: PhoneState, session: Session) => Value,
  runEffect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  const readValue = () => selectValue(usePhoneStore.getState(), getSession());
  let currentValue = readValue();
  let cleanUp = runEffect(currentValue);

  function handleChange(): void {
    const value = readValue();
    if (isEqual(value, currentValue)) return;
    currentValue = value;
    cleanUp?.();
    cleanUp = runEffect(value);
  }

  return combineCleanups(usePhoneStore.subscribe(handleChange), useSessionStore.subscribe(handleChange), () =>
    cleanUp?.(),
  );
}
