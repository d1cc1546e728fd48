import type { WakeLock } from '../../types/services';
import { listenToEvents } from './domEvents';

export const browserWakeLock: WakeLock = {
  acquire() {
    // The API is absent over plain http.
    if (!('wakeLock' in navigator)) {
      return () => {};
    }
    let pendingLock: Promise<WakeLockSentinel | null> = Promise.resolve(null);
    const requestLock = (): void => {
      pendingLock = pendingLock.then(lock =>
        (lock && !lock.released) || document.hidden
          ? lock
          : navigator.wakeLock.request('screen').catch(() => null),
      );
    };
    requestLock();
    // Hiding the page releases the lock, and Safari grants the first one only after a tap.
    const stopListening = listenToEvents(
      document,
      ['visibilitychange', 'click'],
      requestLock,
    );
    return () => {
      stopListening();
      void pendingLock.then(lock => lock?.release());
    };
  },
};
