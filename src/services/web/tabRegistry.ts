import { Emitter } from '../../primitives/emitter';
import type { AppWindow } from '../../types/services';

const REPLY_TIMEOUT_MS = 250;

interface TabMessage {
  type: 'query' | 'reply';
  sessionId: string;
}

/** Lets a tab ask whether another one has a session open. */
export function createTabRegistry(): Pick<
  AppWindow,
  'setOpenSessionId' | 'isSessionOpenElsewhere'
> {
  const channel = new BroadcastChannel('sametick-tabs');
  const replies = new Emitter<string>();
  let openSessionId: string | null = null;
  channel.onmessage = ({
    data: { type, sessionId },
  }: MessageEvent<TabMessage>) => {
    if (type === 'reply') {
      replies.emit(sessionId);
    } else if (sessionId === openSessionId) {
      channel.postMessage({ type: 'reply', sessionId } satisfies TabMessage);
    }
  };

  return {
    setOpenSessionId(id) {
      openSessionId = id;
    },
    isSessionOpenElsewhere: sessionId =>
      new Promise(resolve => {
        const unsubscribe = replies.subscribe(
          id => id === sessionId && resolve(true),
        );
        channel.postMessage({ type: 'query', sessionId } satisfies TabMessage);
        setTimeout(() => {
          unsubscribe();
          resolve(false);
        }, REPLY_TIMEOUT_MS);
      }),
  };
}
