import type { GestureGate } from '../../types/services';
import type { Cancel } from '../../types/time';
import { Emitter } from '../../primitives/emitter';
import { listenToEvents } from './domEvents';

/** A context that is allowed to run leaves `suspended` within this time. */
const START_TIMEOUT_MS = 500;

/** Owns the page's AudioContext, which it opens on first use. */
export class AudioOutput implements GestureGate {
  private readonly stateChanges = new Emitter();
  private context: AudioContext | null = null;
  private hasStartTimedOut = false;

  constructor() {
    // A touch-down is not enough: browsers allow audio only once a tap has ended.
    listenToEvents(document, ['click', 'keyup'], this.requestUnlock);
  }

  getContext(): AudioContext {
    if (!this.context) {
      this.context = new AudioContext();
      this.context.onstatechange = () => this.stateChanges.emit();
      setTimeout(() => {
        this.hasStartTimedOut = true;
        this.stateChanges.emit();
      }, START_TIMEOUT_MS);
    }
    return this.context;
  }

  readonly isBlocked = (): boolean =>
    this.hasStartTimedOut && this.context?.state !== 'running';

  readonly onChange = (listener: () => void): Cancel => {
    // Opening the audio device blocks for tens of milliseconds, so it waits for the next paint.
    requestAnimationFrame(() => setTimeout(() => this.getContext(), 0));
    return this.stateChanges.subscribe(listener);
  };

  readonly requestUnlock = (): void => {
    if (this.context && this.context.state !== 'running') {
      void this.context.resume();
    }
  };
}
