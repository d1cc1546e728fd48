import { Emitter } from '../../primitives/emitter';
import type { GestureGate } from '../../types/services';

/** Safari's Web Audio obeys the silent switch unless the page's audio session is for playback. */
export function createSilentSwitchGate(): GestureGate | undefined {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (!audioSession || navigator.maxTouchPoints === 0) {
    return undefined;
  }
  const changes = new Emitter();
  return {
    isBlocked: () => audioSession.type !== 'playback',
    onChange: listener => changes.subscribe(listener),
    requestUnlock() {
      audioSession.type = 'playback';
      changes.emit();
    },
  };
}
