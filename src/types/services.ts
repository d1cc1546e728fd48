import type { TimeSource } from '../timer/clock/timeSource';
import type { CueKind } from '../timer/cues';
import type { OpenSocket } from './realtime';
import type { ThemeChoice } from './records';
import type { Cancel, Scheduler } from './time';

export interface Visibility {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Cancel;
  /** Whether timers and sound keep working in the background, as in a hidden tab. */
  supportsBackgroundAlerts: boolean;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getBytes(byteCount: number): Uint8Array;
}

export interface DeviceIdentity {
  createDeviceId(): string;
  /** A per-installation value that is mixed with the `deviceId` for the default name. */
  readNameSeed(): Promise<string>;
}

/** Every method rejects when the underlying store fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports writes by other tabs. Absent where the store has a single writer. */
  onExternalChange?(listener: (key: string) => void): Cancel;
}

/** Something that a browser allows only after a tap. */
export interface GestureGate {
  isBlocked(): boolean;
  onChange(listener: () => void): Cancel;
  /** Effective only during a user gesture. */
  requestUnlock(): void;
}

/** Returns false when the sound has already begun, in which case it plays to its end. */
export type CancelSound = () => boolean;

export interface SoundPlayer {
  /** Makes the cue audible in `delayMs`. */
  scheduleCue(kind: CueKind, delayMs: number): CancelSound;
  /** Present where sound needs a user gesture first. */
  gestureGate?: GestureGate;
  /** Present where the silent switch mutes cues. Unlocking overrides the switch, which pauses other audio. */
  silentSwitchGate?: GestureGate;
}

/** Uses only voices that are on the device. */
export interface Speech {
  /** Keeps a voice ready until the result is called. */
  prepareVoice(): Cancel;
  /** Replaces whatever is being spoken. */
  speakText(text: string): void;
  stopSpeaking(): void;
}

export type VibrationKind = CueKind | 'lap';

export interface Haptics {
  playPattern(kind: VibrationKind): void;
}

export interface WakeLock {
  /** Keeps the screen on until the result is called, and reports whether that awaits a tap. One holder at a time. */
  acquire(onNeedsTap: (needsTap: boolean) => void): Cancel;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** A dialog that the user dismisses resolves. A failure rejects. */
export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Opens the system share dialog. Absent where there is none. */
  shareText?(text: string): Promise<void>;
  /** A download in browsers; the share dialog on phones. */
  exportFile(file: TextFile): Promise<void>;
}

/** Features of a browser window. */
export interface AppWindow {
  /** Null restores the default title. */
  setTitle(title: string | null): void;
  /** `onExit` is called when the user leaves full screen through the browser. */
  enterFullScreen(onExit: () => void): Cancel;
  /** Reports presses of `key`, a lower-case `KeyboardEvent.key`, unless a focused control needs them. */
  onShortcut(key: string, listener: (inputTimestampMs: number) => void): Cancel;
  /** Reports pointer movement and key presses. */
  onActivity(listener: () => void): Cancel;
  /** Sets the session that this tab reports to the others. */
  setOpenSessionId(id: string | null): void;
  isSessionOpenElsewhere(id: string): Promise<boolean>;
}

export interface DeepLinks {
  prefixes: string[];
  getInitialURL?(): Promise<string | null>;
}

/** Everything platform-specific. An entry point passes one of these to `App`. */
export interface Services {
  timeSource: TimeSource;
  /** Converts an input event's timestamp to the monotonic clock. Every call improves the conversion. */
  convertInputTimestamp(inputTimestampMs: number): number;
  scheduler: Scheduler;
  visibility: Visibility;
  random: RandomSource;
  identity: DeviceIdentity;
  storage: KeyValueStorage;
  openSocket: OpenSocket;
  /** The server's http(s) origin, used in links unless the relay names a public one. */
  serverOrigin: string;
  sound: SoundPlayer;
  /** Absent, like `haptics`, where the device has none. */
  speech?: Speech;
  haptics?: Haptics;
  setColorScheme(theme: ThemeChoice): void;
  wakeLock: WakeLock;
  sharing: Sharing;
  deepLinks?: DeepLinks;
  appWindow?: AppWindow;
}
