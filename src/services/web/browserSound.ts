import { getSoundFileName } from '../../constants/sounds';
import { CUE_KINDS, type CueKind } from '../../timer/cues';
import type { SoundPlayer } from '../../types/services';
import { Emitter } from '../../utils/emitter';
import { listenToEvents } from './domEvents';

function getSoundUrl(kind: CueKind): string {
  return new URL(
    `../../assets/sounds/${getSoundFileName(kind)}`,
    import.meta.url,
  ).href;
}

/** Plays cues on the audio clock, which a busy or hidden page does not delay. */
export function createBrowserSound(): SoundPlayer {
  const stateChanges = new Emitter();
  const buffers = new Map<CueKind, AudioBuffer>();
  let context: AudioContext | null = null;

  /** Opens the audio device on first use only. */
  function getContext(): AudioContext {
    if (!context) {
      context = new AudioContext();
      context.onstatechange = () => stateChanges.emit();
    }
    return context;
  }

  async function loadBuffer(kind: CueKind): Promise<void> {
    const response = await fetch(getSoundUrl(kind), { priority: 'low' });
    const decoder = new OfflineAudioContext({ length: 1, sampleRate: 44_100 });
    buffers.set(
      kind,
      await decoder.decodeAudioData(await response.arrayBuffer()),
    );
  }

  /** A sound that fails to load is requested again at the next cue. */
  function loadMissingBuffers(): void {
    void Promise.allSettled(
      CUE_KINDS.filter(kind => !buffers.has(kind)).map(loadBuffer),
    );
  }

  function requestUnlock(): void {
    if (context && context.state !== 'running') {
      void context.resume();
    }
  }

  requestAnimationFrame(loadMissingBuffers);
  // A touch-down is not enough: browsers allow audio only once a tap has ended.
  listenToEvents(document, ['click', 'keyup'], requestUnlock);

  return {
    scheduleCue(kind, delayMs) {
      const audioContext = getContext();
      const buffer = buffers.get(kind);
      if (!buffer) {
        loadMissingBuffers();
      }
      // A suspended context would hold the cue and play it late.
      if (!buffer || audioContext.state !== 'running') {
        return () => {};
      }
      const { currentTime, outputLatency = 0 } = audioContext;
      const startTime =
        currentTime + Math.max(0, delayMs / 1000 - outputLatency);
      const source = audioContext.createBufferSource();
      source.buffer = buffer;
      source.connect(audioContext.destination);
      source.start(startTime);
      return () => {
        if (audioContext.currentTime < startTime) {
          source.stop();
        }
      };
    },
    autoplayPolicy: {
      isBlocked: () => getContext().state !== 'running',
      onChange: listener => stateChanges.subscribe(listener),
      requestUnlock,
    },
  };
}
