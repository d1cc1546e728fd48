import { getSoundFileName } from '../../constants/sounds';
import { CUE_KINDS, type CueKind } from '../../timer/cues';
import type { CancelSound, SoundPlayer } from '../../types/services';
import { AudioOutput } from './audioOutput';
import { createSilentSwitchGate } from './silentSwitch';

const MAX_LATENESS_MS = 1000;

function getSoundUrl(kind: CueKind): string {
  return new URL(
    `../../assets/sounds/${getSoundFileName(kind)}`,
    import.meta.url,
  ).href;
}

function startBuffer(
  context: AudioContext,
  buffer: AudioBuffer,
  delayMs: number,
): CancelSound {
  const { currentTime, outputLatency = 0 } = context;
  const startTime = currentTime + Math.max(0, delayMs / 1000 - outputLatency);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  source.start(startTime);
  return () => {
    const isPending = context.currentTime < startTime;
    if (isPending) {
      source.stop();
    }
    return isPending;
  };
}

/** Plays cues on the audio clock, which a busy or hidden page does not delay. */
export function createBrowserSound(): SoundPlayer {
  const output = new AudioOutput();
  const buffers = new Map<CueKind, AudioBuffer>();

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

  requestAnimationFrame(loadMissingBuffers);

  return {
    gestureGate: output,
    silentSwitchGate: createSilentSwitchGate(),
    scheduleCue(kind, delayMs) {
      const dueMs = performance.now() + delayMs;
      const context = output.getContext();
      const buffer = buffers.get(kind);
      if (!buffer) {
        loadMissingBuffers();
        return () => true;
      }
      if (context.state === 'running') {
        return startBuffer(context, buffer, delayMs);
      }
      // A suspended context would hold the cue and play it late, so the cue waits here instead.
      let cancelSound: CancelSound = () => true;
      const stopWaiting = output.onChange(() => {
        const remainingMs = dueMs - performance.now();
        if (remainingMs < -MAX_LATENESS_MS) {
          stopWaiting();
        } else if (context.state === 'running') {
          stopWaiting();
          cancelSound = startBuffer(context, buffer, remainingMs);
        }
      });
      return () => {
        stopWaiting();
        return cancelSound();
      };
    },
  };
}
