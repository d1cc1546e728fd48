import type { OpenSocket } from '../../types/realtime';
import { listenToEvents } from './domEvents';

/** Closes each socket while the page is in the back/forward cache, where it would otherwise look connected. */
export function closeSocketsWhileCached(openSocket: OpenSocket): OpenSocket {
  return (code, handlers) => {
    const socket = openSocket(code, handlers);
    const stopListening = listenToEvents(
      window,
      ['pagehide', 'pageshow'],
      event => {
        if (event.type === 'pagehide') {
          socket.close();
        } else if ((event as PageTransitionEvent).persisted) {
          handlers.onClose();
        }
      },
    );
    return {
      send: socket.send,
      close() {
        stopListening();
        socket.close();
      },
    };
  };
}
