import { RestartableTimer } from '../../primitives/restartableTimer';
import {
  getFinishHostMs,
  getHostMs,
  type Session,
} from '../../session/session';
import { getDeviceMs } from '../../timer/clock/deviceClock';
import { RecordWriter } from './recordWriter';
import { RelayConnection } from './relayConnection';
import { saveFinishedResults } from './saveResults';
import type { EffectContext, SessionEffect } from './sessionEffect';

const TICK_INTERVAL_MS = 500;

/** Ticks notice sleep and timeouts. One is brought forward to meet the finish or the host's deadline. */
function getTickDelayMs(session: Session, monotonicMs: number): number {
  const delaysMs = [
    getFinishHostMs(session) - getHostMs(session, monotonicMs),
    (session.hostDeadlineMs ?? Infinity) -
      getDeviceMs(session.deviceClock, monotonicMs),
  ];
  return Math.min(TICK_INTERVAL_MS, ...delaysMs.filter(delayMs => delayMs > 0));
}

/** Runs the effects of one open session. It lives outside React, so no screen can stop it. */
export class SessionRunner {
  private readonly effects: SessionEffect[];
  private readonly tickTimer: RestartableTimer;
  private handledSession: Session;
  private isHandling = false;
  private isStopped = false;

  constructor(
    private readonly host: Omit<EffectContext, 'getSession'>,
    private session: Session,
  ) {
    const context: EffectContext = {
      ...host,
      getSession: () => this.session,
      // A late callback must not reach the session that replaced this one.
      dispatch: event => this.isStopped || host.dispatch(event),
    };
    const recordWriter = new RecordWriter(context);
    this.handledSession = session;
    this.effects = [
      new RelayConnection(context, () => recordWriter.syncRecord()),
      {
        handleChange: (current, previous) =>
          saveFinishedResults(host.records, current, previous),
      },
      recordWriter,
    ];
    this.tickTimer = new RestartableTimer(host.services.scheduler, () => {
      this.tickTimer.start(
        getTickDelayMs(
          this.session,
          host.services.timeSource.readMonotonicMs(),
        ),
      );
      context.dispatch({ type: 'tick' });
    });
    this.tickTimer.start(TICK_INTERVAL_MS);
  }

  /** An effect may dispatch. The resulting change is handled after the current one. */
  setSession(session: Session): void {
    this.session = session;
    if (this.isHandling) {
      return;
    }
    this.isHandling = true;
    try {
      while (this.handledSession !== this.session) {
        const previous = this.handledSession;
        this.handledSession = this.session;
        for (const effect of this.effects) {
          effect.handleChange?.(this.handledSession, previous);
        }
      }
    } finally {
      this.isHandling = false;
    }
  }

  stop(): void {
    this.isStopped = true;
    this.tickTimer.stop();
    this.effects.forEach(effect => effect.stop?.());
  }
}
