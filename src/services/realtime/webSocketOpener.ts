import { RELAY_PATH } from '../../../protocol/clientMessages';
import type { OpenSocket } from '../../types/realtime';

/** Uses the global `WebSocket`, which browsers and React Native both provide. */
export function createWebSocketOpener(serverOrigin: string): OpenSocket {
  const relayUrl = serverOrigin.replace(/^http/, 'ws') + RELAY_PATH;

  return (code, handlers) => {
    const socket = new WebSocket(`${relayUrl}?code=${code}`);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onFrame(String(event.data));
    socket.onclose = () => handlers.onClose();

    return {
      send(frame) {
        if (socket.readyState === WebSocket.OPEN) {
          socket.send(frame);
        }
      },
      close() {
        socket.onmessage = null;
        socket.onclose = null;
        // Android ignores close() on a connecting socket and opens it later.
        socket.onopen = () => socket.close();
        socket.close();
      },
    };
  };
}
