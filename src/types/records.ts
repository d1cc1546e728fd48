/** What the app stores on the device. */
import type { TimerSetup } from '../../protocol/timerSetup';

export interface Preset extends TimerSetup {
  id: string;
  name: string;
  guestsCanControl: boolean;
  lastUsedAt: number;
}

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export interface Settings {
  sound: boolean;
  vibration: boolean;
  warningCues: boolean;
  halfwayCue: boolean;
  spokenCues: boolean;
  alertWhenHidden: boolean;
  keepAwake: boolean;
  clock24h: boolean;
  theme: ThemeChoice;
  /** Empty when the user has chosen none; `defaultName` applies then. */
  displayName: string;
  defaultName: string;
  deviceId: string;
  /** Proves to the relay that a control comes from this device. */
  deviceSecret: string;
}
