import type { TimerSetup } from '../../../protocol/sessionState';
import type { Cue } from '../../timer/cues';
import type { SessionOptions } from '../../timer/run';
import type { RecoveryRecord, Settings } from '../../types/records';
import type { Services } from '../../types/services';
import type {
  ControlFailure,
  JoinAttempt,
  Session,
  SessionSnapshot,
  TimerAction,
} from '../../types/session';
import { Emitter } from '../../primitives/emitter';
import { generateHexId } from '../../primitives/random';
import { getTapMonotonicMs } from '../../timer/clock/timeSource';
import { CueScheduler, type CueServices } from '../alerts/cueScheduler';
import { SocketChannel, type ChannelServices } from '../realtime/socketChannel';
import type { RecordStores } from '../storage/recordStores';
import { GuestSession } from './guest/guestSession';
import { HostSession } from './host/hostSession';
import { createRecoveryRecord } from './host/recoveryRecord';
import type { SessionContext } from './sessionContext';

export type SessionServices = ChannelServices &
  CueServices &
  Pick<Services, 'serverOrigin'>;

/** At most one field is set. */
export interface SessionActivity {
  snapshot: SessionSnapshot | null;
  joinAttempt: JoinAttempt | null;
}

/** Owns the app's one current session. It lives outside React, so a screen's crash cannot stop it. */
export class SessionController {
  readonly activity = new Emitter<SessionActivity>();
  readonly cues = new Emitter<{ cue: Cue; setup: TimerSetup }>();
  readonly controlFailures = new Emitter<ControlFailure>();
  private readonly clientId: string;
  private session: Session | null = null;
  private cueScheduler: CueScheduler | null = null;

  constructor(
    private readonly services: SessionServices,
    private readonly records: RecordStores,
    private readonly getSettings: () => Settings,
  ) {
    this.clientId = generateHexId(services.random);
  }

  /** Returns the new session's id. */
  hostSession(options: SessionOptions): string {
    const record = createRecoveryRecord(this.createContext(), options);
    this.resumeSession(record);
    return record.id;
  }

  resumeSession(record: RecoveryRecord): void {
    this.closeSession();
    const session = new HostSession(this.createContext(), record);
    this.session = session;
    session.start();
  }

  joinSession(code: string): void {
    this.closeSession();
    this.session = new GuestSession(this.createContext(), code);
  }

  /** `inputTimestampMs` is the input event's own timestamp, if there was one. */
  sendControl(action: TimerAction, inputTimestampMs?: number): void {
    this.session?.sendControl(
      action,
      getTapMonotonicMs(this.services.timeSource, inputTimestampMs),
    );
  }

  shareSession(): void {
    if (this.session instanceof HostSession) {
      this.session.shareCode();
    }
  }

  setGuestsCanControl(guestsCanControl: boolean): void {
    if (this.session instanceof HostSession) {
      this.session.setGuestsCanControl(guestsCanControl);
    }
  }

  getSyncBoundMs(): number | null {
    return this.session?.getSyncBoundMs() ?? null;
  }

  handleSettingsChange(): void {
    this.cueScheduler?.refreshSchedule();
  }

  /** Ends the session and deletes what it stored. */
  leaveSession(): void {
    this.session?.leave();
    this.closeSession();
  }

  /** Stops the session. A host can resume it later. */
  closeSession(): void {
    this.session?.close();
    this.cueScheduler?.stop();
    this.session = null;
    this.cueScheduler = null;
    this.activity.emit({ snapshot: null, joinAttempt: null });
  }

  private handleSnapshot(snapshot: SessionSnapshot): void {
    this.cueScheduler ??= new CueScheduler(this.services, {
      getSettings: this.getSettings,
      onCue: (cue, { state }) => this.cues.emit({ cue, setup: state }),
    });
    this.cueScheduler.setSnapshot(snapshot);
    this.activity.emit({ snapshot, joinAttempt: null });
  }

  private createContext(): SessionContext {
    const { deviceId, displayName, defaultName } = this.getSettings();
    return {
      ...this.services,
      records: this.records,
      profile: {
        deviceId,
        clientId: this.clientId,
        displayName: displayName || defaultName,
      },
      openChannel: code => new SocketChannel(this.services, code),
      listener: {
        onSnapshot: snapshot => this.handleSnapshot(snapshot),
        onJoinProgress: joinAttempt =>
          this.activity.emit({ snapshot: null, joinAttempt }),
        onControlFailure: failure => this.controlFailures.emit(failure),
      },
    };
  }
}
