import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Longer than the gap in a double tap. */
export const DOUBLE_TAP_GUARD_MS = 300;

/** True for a moment after mounting, and for `durationMs` from each render in which `key` is new. */
export function useTapGuard(
  key: unknown = null,
  durationMs: number = DOUBLE_TAP_GUARD_MS,
): boolean {
  const { scheduler } = useServices();
  const [guard, setGuard] = useState({ key, durationMs: DOUBLE_TAP_GUARD_MS });
  if (guard.key !== key) {
    setGuard({ key, durationMs });
  }
  useEffect(
    () =>
      guard.durationMs > 0
        ? scheduler.setTimer(
            () => setGuard({ key: guard.key, durationMs: 0 }),
            guard.durationMs,
          )
        : undefined,
    [guard, scheduler],
  );
  return guard.durationMs > 0;
}
