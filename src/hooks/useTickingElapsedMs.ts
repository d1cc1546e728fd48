import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** The elapsed time as of this render. While `isRunning`, it renders again as each second turns over. */
export function useTickingElapsedMs(
  isRunning: boolean,
  readCurrentMs: () => number,
): number {
  const { scheduler } = useServices();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const elapsedMs = readCurrentMs();
  useEffect(() =>
    isRunning
      ? scheduler.setTimer(requestRender, Math.ceil(1000 - (elapsedMs % 1000)))
      : undefined,
  );
  return elapsedMs;
}
