import type { SessionState, TimerStatus } from '../../protocol/sessionState';
import { DEFAULT_PREFERENCES } from '../../src/constants/defaults';
import {
  SessionController,
  type SessionActivity,
  type SessionServices,
} from '../../src/services/session/sessionController';
import {
  createRecordStores,
  type RecordStores,
} from '../../src/services/storage/recordStores';
import { getDisplayedHostMs } from '../../src/timer/clock/timeBase';
import { getStatusAtElapsed } from '../../src/timer/elapsed';
import { formatMainTime } from '../../src/timer/readout';
import type { Settings } from '../../src/types/records';
import type {
  ControlFailure,
  SessionSnapshot,
  TimerAction,
} from '../../src/types/session';
import { readElapsedMs, readRawClocks } from '../../src/timer/clock/timeSource';
import type { SimulatedPlatform } from './simulatedPlatform';

/** The app's session layer, without screens, on a simulated platform. */
export class SimulatedDevice {
  readonly settings: Settings;
  readonly controlFailures: ControlFailure[] = [];
  activity: SessionActivity = { snapshot: null, joinAttempt: null };
  controller: SessionController;
  private readonly records: RecordStores;

  constructor(
    readonly platform: SimulatedPlatform,
    deviceId: string,
  ) {
    this.settings = { ...DEFAULT_PREFERENCES, deviceId, defaultName: deviceId };
    this.records = createRecordStores(platform.storage.openTab());
    this.controller = this.createController(platform.services);
  }

  get snapshot(): SessionSnapshot {
    if (!this.activity.snapshot) {
      throw new Error(`${this.settings.deviceId} has no session snapshot`);
    }
    return this.activity.snapshot;
  }

  get state(): SessionState {
    return this.snapshot.state;
  }

  getHostNowMs(): number {
    return getDisplayedHostMs(
      this.snapshot.timeBase,
      readRawClocks(this.platform.clock.timeSource),
    );
  }

  getElapsedMs(): number {
    return readElapsedMs(this.snapshot, this.platform.clock.timeSource);
  }

  getStatus(): TimerStatus {
    return getStatusAtElapsed(this.state, this.getElapsedMs());
  }

  readDisplay(): string {
    return formatMainTime(this.state, this.getElapsedMs());
  }

  tapControl(action: TimerAction): void {
    this.controller.sendControl(action);
  }

  /** Ends the app without a `leave` message and starts it again with no session. */
  killApp(): void {
    this.platform.link.disconnect();
    this.controller.closeSession();
    this.controller = this.createController(this.platform.services);
  }

  async resumeSession(): Promise<void> {
    const [record] = await this.records.recoveries.loadAllRecords();
    if (!record) {
      throw new Error(`${this.settings.deviceId} has no recovery record`);
    }
    this.controller.resumeSession(record);
  }

  private createController(services: SessionServices): SessionController {
    const controller = new SessionController(
      services,
      this.records,
      () => this.settings,
    );
    controller.activity.subscribe(activity => {
      this.activity = activity;
    });
    controller.controlFailures.subscribe(failure =>
      this.controlFailures.push(failure),
    );
    return controller;
  }
}
