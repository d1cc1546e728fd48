import type { WakeLock } from '../../types/services';
import { listenToEvents } from './domEvents';

export const browserWakeLock: WakeLock = {
  acquire(onNeedsTap) {
    // The API is absent over plain http.
    if (!('wakeLock' in navigator)) {
      return () => {};
    }
    let pendingLock: Promise<WakeLockSentinel | null> = Promise.resolve(null);
    const requestLock = (event?: Event): void => {
      pendingLock = pendingLock.then(async lock => {
        if ((lock && !lock.released) || document.hidden) {
          return lock;
        }
        const newLock = await navigator.wakeLock
          .request('screen')
          .catch(() => null);
        // A refusal during a tap has another cause, such as a low battery.
        onNeedsTap(
          !newLock &&
            !navigator.userActivation?.isActive &&
            event?.type !== 'click',
        );
        return newLock;
      });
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
