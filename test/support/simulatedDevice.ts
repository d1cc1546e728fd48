import type { ControlType } from '../../protocol/controlEvent';
import type { LapCorrection, TimerStatus } from '../../protocol/run';
import type { SessionState } from '../../protocol/sessionState';
import { DEFAULT_PREFERENCES } from '../../src/constants/defaults';
import { generateSecret } from '../../src/primitives/random';
import {
  bindSessionCommands,
  type SessionCommands,
} from '../../src/redux/sessionCommands';
import {
  selectJoinStatus,
  selectSnapshot,
} from '../../src/redux/sessionSelectors';
import { sessionActions } from '../../src/redux/slices/sessionSlice';
import { settingsActions } from '../../src/redux/slices/settingsSlice';
import {
  createAppStore,
  subscribeToNotices,
  type AppStore,
} from '../../src/redux/store';
import {
  createRecordStores,
  type RecordStores,
} from '../../src/services/storage/recordStores';
import type { Result } from '../../src/session/result';
import type { Notice } from '../../src/session/session';
import type { SessionRecord } from '../../src/session/sessionRecord';
import type { JoinStatus, SessionSnapshot } from '../../src/session/snapshot';
import { encodeState } from '../../src/session/stateCodec';
import { getDisplayedHostMs } from '../../src/timer/clock/timeBase';
import { readElapsedMs, readRawClocks } from '../../src/timer/clock/timeSource';
import { getStatusAtElapsed } from '../../src/timer/elapsed';
import { getPhaseAt, type Phase } from '../../src/timer/phases';
import { formatMainTime } from '../../src/timer/readout';
import type { Settings } from '../../src/types/records';
import type { StorageTab } from './memoryStorage';
import { SimulatedPlatform } from './simulatedPlatform';
import { createStandInServices } from './standInServices';

export type TapType = Exclude<
  ControlType,
  'config' | 'correctLap' | 'retimeLap'
>;

interface AppLaunch {
  storage: StorageTab;
  records: RecordStores;
  store: AppStore;
  commands: SessionCommands;
}

/** The app's store and session effects, without screens, on a simulated platform. */
export class SimulatedDevice {
  readonly notices: Notice[] = [];
  app: AppLaunch;

  constructor(
    readonly platform: SimulatedPlatform,
    readonly deviceId: string,
    private readonly deviceSecret: string = generateSecret(
      platform.services.random,
    ),
  ) {
    this.app = this.launchApp();
  }

  get commands(): SessionCommands {
    return this.app.commands;
  }

  get hasSnapshot(): boolean {
    return selectSnapshot(this.app.store.getState()) !== null;
  }

  get snapshot(): SessionSnapshot {
    const snapshot = selectSnapshot(this.app.store.getState());
    if (!snapshot) {
      throw new Error(`${this.deviceId} has no session snapshot`);
    }
    return snapshot;
  }

  get joinStatus(): JoinStatus | null {
    return selectJoinStatus(this.app.store.getState());
  }

  /** The displayed state, in its wire form. */
  get state(): SessionState {
    return encodeState(this.snapshot.state);
  }

  listNotices(type: Notice['type']): Notice[] {
    return this.notices.filter(notice => notice.type === type);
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
    return getStatusAtElapsed(this.snapshot.timing, this.getElapsedMs());
  }

  getPhase(): Phase | null {
    return getPhaseAt(this.snapshot.plan, this.getElapsedMs());
  }

  readDisplay(): string {
    return formatMainTime(this.snapshot.plan, this.getElapsedMs());
  }

  tapControl(type: TapType): void {
    this.commands.sendControl({ type });
  }

  correctLap(lapId: string, correction: LapCorrection): void {
    this.commands.sendControl({ type: 'correctLap', lapId, correction });
  }

  updateSettings(changes: Partial<Settings>): void {
    this.app.store.dispatch(settingsActions.updateSettings(changes));
  }

  loadResults(): Promise<Result[]> {
    return this.app.records.results.loadAllRecords();
  }

  loadSessionRecords(): Promise<SessionRecord[]> {
    return this.app.records.sessions.loadAllRecords();
  }

  /** Another tab of this device, on `platform`. */
  openTab(platform: SimulatedPlatform): SimulatedDevice {
    return new SimulatedDevice(platform, this.deviceId, this.deviceSecret);
  }

  closeApp(): void {
    this.app.store.dispatch(sessionActions.setSession(null));
    this.app.storage.isClosed = true;
  }

  /** Ends the app between two tasks, without a `leave` message, and starts it again with no session. */
  async killApp(): Promise<void> {
    await this.app.records.sessions.listIds();
    this.platform.link.disconnect();
    this.closeApp();
    this.app = this.launchApp();
  }

  async resumeSession(): Promise<void> {
    const [record] = await this.loadSessionRecords();
    if (!record) {
      throw new Error(`${this.deviceId} has no session record`);
    }
    await this.commands.resumeSession(record.id);
  }

  async reloadApp(): Promise<void> {
    await this.killApp();
    await this.resumeSession();
  }

  private launchApp(): AppLaunch {
    const { deviceId, deviceSecret } = this;
    const services = createStandInServices(this.platform);
    const records = createRecordStores(services);
    const store = createAppStore({ services, records });
    store.dispatch(
      settingsActions.restoreSettings({
        ...DEFAULT_PREFERENCES,
        deviceId,
        deviceSecret,
        defaultName: deviceId,
      }),
    );
    subscribeToNotices(store, notices => this.notices.push(...notices));
    return {
      storage: services.storage,
      records,
      store,
      commands: bindSessionCommands(store.dispatch),
    };
  }
}
