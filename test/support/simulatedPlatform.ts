import type { SessionServices } from '../../src/services/session/sessionController';
import type { CueKind } from '../../src/timer/cues';
import { Emitter } from '../../src/primitives/emitter';
import type { Hub } from './hub';
import type { HubLink } from './hubLink';
import { MemoryStorage } from './memoryStorage';
import type { NetworkProfile } from './networkProfiles';
import { SimulatedClock, type ClockParameters } from './simulatedClock';

export interface RecordedSound {
  kind: CueKind;
  /** On the hub's timeline. */
  trueMs: number;
}

/** One device's clocks, network, storage and speaker. */
export class SimulatedPlatform {
  readonly clock: SimulatedClock;
  readonly link: HubLink;
  readonly services: SessionServices;
  readonly vibrations: CueKind[] = [];
  /** A sound this close to its time can no longer be cancelled. */
  outputLatencyMs = 0;
  private readonly sounds = new Set<RecordedSound>();
  private readonly visibilityChanges = new Emitter<boolean>();
  private isForeground = true;

  constructor(
    private readonly hub: Hub,
    profile: NetworkProfile,
    clockParameters: ClockParameters,
    readonly storage: MemoryStorage = new MemoryStorage(),
  ) {
    const { timeline, random } = hub;
    this.clock = new SimulatedClock(timeline, clockParameters);
    this.link = hub.createLink(profile);
    this.services = {
      timeSource: this.clock.timeSource,
      scheduler: this.clock,
      openSocket: this.link.openSocket,
      serverOrigin: 'https://sametick.test',
      random: {
        getBytes: byteCount =>
          Uint8Array.from({ length: byteCount }, () => random() * 256),
      },
      visibility: {
        isForeground: () => this.isForeground,
        onChange: listener => this.visibilityChanges.subscribe(listener),
        supportsBackgroundAlerts: true,
      },
      haptics: { playCue: kind => this.vibrations.push(kind) },
      sound: {
        scheduleCue: (kind, delayMs) => {
          const sound = { kind, trueMs: timeline.getNowMs() + delayMs };
          this.sounds.add(sound);
          return () =>
            timeline.getNowMs() < sound.trueMs - this.outputLatencyMs &&
            this.sounds.delete(sound);
        },
      },
    };
  }

  getPlayedSounds(): RecordedSound[] {
    return [...this.sounds].filter(
      ({ trueMs }) => trueMs <= this.hub.timeline.getNowMs(),
    );
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.visibilityChanges.emit(isForeground);
  }
}
