/** How a platform's clock, touches, timers and sockets behave. */
export interface PlatformProfile {
  /** Whether the monotonic clock runs on in sleep. The clock that stamps touches never does. */
  countsSleep: boolean;
  runsTimersInBackground: boolean;
  supportsBackgroundAlerts: boolean;
  /** Whether the app is told that a socket died during sleep. */
  reportsDeadSockets: boolean;
}

export const PLATFORM_PROFILES = {
  browser: {
    countsSleep: false,
    runsTimersInBackground: true,
    supportsBackgroundAlerts: true,
    reportsDeadSockets: true,
  },
  ios: {
    countsSleep: true,
    runsTimersInBackground: false,
    supportsBackgroundAlerts: false,
    reportsDeadSockets: false,
  },
  android: {
    countsSleep: false,
    runsTimersInBackground: false,
    supportsBackgroundAlerts: false,
    reportsDeadSockets: false,
  },
} satisfies Record<string, PlatformProfile>;

export type PlatformName = keyof typeof PLATFORM_PROFILES;

/** Each Jest project sets this global, so that the same tests run as every platform. */
export const DEFAULT_PLATFORM: PlatformName =
  (globalThis as { TEST_PLATFORM?: PlatformName }).TEST_PLATFORM ?? 'browser';
