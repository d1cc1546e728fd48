import { Emitter } from '../../src/primitives/emitter';
import { createInputTimestampConverter } from '../../src/services/clock/inputClock';
import type { CueKind } from '../../src/timer/cues';
import type {
  Services,
  VibrationKind,
  Visibility,
} from '../../src/types/services';
import type { Hub } from './hub';
import type { HubLink } from './hubLink';
import { MemoryStorage } from './memoryStorage';
import type { NetworkProfile } from './networkProfiles';
import {
  DEFAULT_PLATFORM,
  PLATFORM_PROFILES,
  type PlatformProfile,
} from './platformProfiles';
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
  readonly services: Omit<
    Services,
    'storage' | 'identity' | 'wakeLock' | 'sharing'
  >;
  readonly vibrations: VibrationKind[] = [];
  readonly spokenTexts: string[] = [];
  /** A sound this close to its time can no longer be cancelled. */
  outputLatencyMs = 0;
  private readonly sounds = new Set<RecordedSound>();
  private readonly visibilityChanges = new Emitter<boolean>();
  private isForeground = true;
  private isLosingSilently = false;

  constructor(
    private readonly hub: Hub,
    profile: NetworkProfile,
    clockParameters: ClockParameters,
    readonly storage: MemoryStorage = new MemoryStorage(),
    readonly traits: PlatformProfile = PLATFORM_PROFILES[DEFAULT_PLATFORM],
  ) {
    const { timeline, random } = hub;
    this.clock = new SimulatedClock(
      timeline,
      clockParameters,
      traits.countsSleep,
    );
    this.link = hub.createLink(profile);
    const visibility: Visibility = {
      isForeground: () => this.isForeground,
      onChange: listener => this.visibilityChanges.subscribe(listener),
      supportsBackgroundAlerts: traits.supportsBackgroundAlerts,
    };
    this.services = {
      convertInputTimestamp: traits.countsSleep
        ? createInputTimestampConverter(this.clock.timeSource, visibility)
        : inputTimestampMs => inputTimestampMs,
      timeSource: this.clock.timeSource,
      scheduler: this.clock,
      openSocket: (code, handlers) =>
        this.link.openSocket(code, {
          ...handlers,
          onClose: () => this.isLosingSilently || handlers.onClose(),
        }),
      serverOrigin: 'https://sametick.test',
      random: {
        getBytes: byteCount =>
          Uint8Array.from({ length: byteCount }, () => random() * 256),
      },
      visibility,
      haptics: { playPattern: kind => this.vibrations.push(kind) },
      speech: {
        prepareVoice: () => () => {},
        speakText: text => this.spokenTexts.push(text),
        stopSpeaking() {},
      },
      setColorScheme() {},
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

  /** Takes the link offline as a sleep does. */
  loseSockets(): void {
    this.isLosingSilently = !this.traits.reportsDeadSockets;
    this.link.goOffline();
    this.isLosingSilently = false;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.clock.suspendTimers(
      !isForeground && !this.traits.runsTimersInBackground,
    );
    this.visibilityChanges.emit(isForeground);
  }
}
