import type { SessionOptions, TimerSetup } from '../../protocol/timerSetup';
import { Hub } from './hub';
import type { MemoryStorage } from './memoryStorage';
import { NETWORK_PROFILES, type NetworkProfile } from './networkProfiles';
import { createSeededRandom, drawSymmetric, type Random } from './seededRandom';
import type { ClockParameters } from './simulatedClock';
import { SimulatedDevice } from './simulatedDevice';
import { SimulatedPlatform } from './simulatedPlatform';
import { VirtualTime } from './virtualTime';

const TRUE_WALL_ORIGIN_MS = Date.UTC(2027, 0, 8, 12);
const MAX_CLOCK_ERROR_MS = 3 * 60 * 60 * 1000;
const WAIT_STEP_MS = 10;
const WAIT_TIMEOUT_MS = 60_000;

export interface SimulationOptions {
  seed?: number;
  profile?: NetworkProfile;
  hasCoarseClocks?: boolean;
  hasWanderingClocks?: boolean;
}

export interface DeviceOptions {
  profile?: NetworkProfile;
  clockParameters?: Partial<ClockParameters>;
  storage?: MemoryStorage;
  deviceId?: string;
}

/** A seeded set of devices on one hub, in virtual time. Each device has its own skewed clock. */
export class Simulation {
  readonly time = new VirtualTime();
  readonly random: Random;
  readonly hub: Hub;
  readonly profile: NetworkProfile;
  private deviceCount = 0;

  constructor(private readonly options: SimulationOptions = {}) {
    this.random = createSeededRandom(options.seed ?? 1);
    this.hub = new Hub(this.time, this.random);
    this.profile = options.profile ?? NETWORK_PROFILES.lan;
  }

  drawClockParameters(): ClockParameters {
    return {
      wallOriginMs:
        TRUE_WALL_ORIGIN_MS + drawSymmetric(this.random, MAX_CLOCK_ERROR_MS),
      rateError: drawSymmetric(this.random, 50e-6),
      isCoarse: this.options.hasCoarseClocks,
      wanderPhase: this.options.hasWanderingClocks
        ? 2 * Math.PI * this.random()
        : undefined,
    };
  }

  createPlatform({
    profile = this.profile,
    clockParameters,
    storage,
  }: DeviceOptions = {}): SimulatedPlatform {
    return new SimulatedPlatform(
      this.hub,
      profile,
      { ...this.drawClockParameters(), ...clockParameters },
      storage,
    );
  }

  createDevice(options: DeviceOptions = {}): SimulatedDevice {
    this.deviceCount += 1;
    return new SimulatedDevice(
      this.createPlatform(options),
      options.deviceId ?? `device-${this.deviceCount}`,
    );
  }

  /** Opens another tab of `device`, with the same storage and wall clock. */
  createTab(device: SimulatedDevice): SimulatedDevice {
    const { storage, clock } = device.platform;
    return device.openTab(
      this.createPlatform({ storage, clockParameters: clock.clockParameters }),
    );
  }

  /** Creates a device that hosts and shares a session, which guests can control by default. */
  async createHost(
    setup: TimerSetup & Partial<SessionOptions>,
    options?: DeviceOptions,
  ): Promise<SimulatedDevice> {
    const host = this.createDevice(options);
    host.commands.hostSession({
      title: null,
      guestsCanControl: true,
      ...setup,
    });
    host.commands.shareSession();
    await this.advanceUntil(() => host.snapshot.shareStatus === 'shared');
    return host;
  }

  /** Creates a device that has begun to join `host`. */
  startGuest(host: SimulatedDevice, options?: DeviceOptions): SimulatedDevice {
    const guest = this.createDevice(options);
    void guest.commands.joinSession(host.state.code);
    return guest;
  }

  /** Resolves at the guest's first snapshot. */
  async createGuest(
    host: SimulatedDevice,
    options?: DeviceOptions,
  ): Promise<SimulatedDevice> {
    const guest = this.startGuest(host, options);
    await this.advanceUntil(() => guest.hasSnapshot);
    return guest;
  }

  async createGuests(
    host: SimulatedDevice,
    guestCount: number,
  ): Promise<SimulatedDevice[]> {
    const guests = Array.from({ length: guestCount }, () =>
      this.startGuest(host),
    );
    await this.advanceUntil(() => guests.every(guest => guest.hasSnapshot));
    return guests;
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.time.advanceTime(durationMs);
  }

  async advanceUntil(isDone: () => boolean): Promise<void> {
    const deadlineMs = this.time.getNowMs() + WAIT_TIMEOUT_MS;
    while (!isDone()) {
      if (this.time.getNowMs() > deadlineMs) {
        throw new Error(
          `Condition not met within ${WAIT_TIMEOUT_MS} ms: ${isDone}`,
        );
      }
      await this.advanceTime(WAIT_STEP_MS);
    }
  }

  /** The device loses its socket, on a phone without being told. Returns before any of its timers fire. */
  async sleepDevice(
    { platform }: SimulatedDevice,
    durationMs: number,
  ): Promise<void> {
    platform.loseSockets();
    platform.clock.sleep();
    await this.advanceTime(durationMs);
    platform.clock.wake();
    platform.link.isOnline = true;
  }
}
