import { MAX_LAP_COUNT } from '../../../../protocol/limits';
import type {
  RelayMessage,
  RelayMessageOf,
} from '../../../../protocol/relayMessages';
import { generateSessionCode } from '../../../../protocol/sessionCode';
import { getElapsedMs } from '../../../timer/elapsed';
import { getTotalMs } from '../../../timer/phases';
import {
  commitFinish,
  incrementEpoch,
  updateRun,
  type Run,
} from '../../../timer/run';
import { applyControl } from '../../../timer/transitions';
import type { RecoveryRecord } from '../../../types/records';
import type { Session, TimerAction } from '../../../types/session';
import type { Cancel } from '../../../types/time';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import { HostClock, ZERO_OFFSET } from '../../clock/hostClock';
import type { SessionContext } from '../sessionContext';
import { SessionLink } from '../sessionLink';
import { createTapEvent } from '../tapEvent';
import { CodeClaim } from './codeClaim';
import { applyGuestControl } from './guestControl';
import { PingResponder } from './pingResponder';
import { getResumeSkewMs } from './recoveryRecord';
import { StateSender } from './stateSender';

const MAX_APPLIED_EVENT_COUNT = 2 * MAX_LAP_COUNT;

/** Owns the authoritative state: applies controls, saves each change and sends it to the guests. */
export class HostSession implements Session {
  private readonly link: SessionLink;
  private readonly hostClock: HostClock;
  private readonly claim: CodeClaim;
  private readonly pingResponder: PingResponder;
  private readonly sender: StateSender;
  private readonly finishTimer: RestartableTimer;
  private readonly unsubscribeStorage: Cancel;
  private run: Run;
  private appliedEventIds: string[];
  private lastSave: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: SessionContext,
    private readonly record: RecoveryRecord,
  ) {
    const { scheduler, random, records, profile } = context;
    this.run = incrementEpoch(record.run);
    this.appliedEventIds = record.appliedEventIds;
    this.link = new SessionLink(
      context,
      record.run.state.code,
      getResumeSkewMs(record, context.timeSource.readWallMs()),
    );
    const { channel, clock, verifier } = this.link;
    this.hostClock = new HostClock(clock, ZERO_OFFSET);
    this.sender = new StateSender(channel, context, () => this.run.state);
    this.pingResponder = new PingResponder(
      context,
      this.link,
      () => this.run.state,
    );
    this.claim = new CodeClaim(channel, scheduler, record.isShared, {
      createJoinRequest: () => ({
        ...profile,
        role: 'host',
        code: this.run.state.code,
        hostKey: record.hostKey,
      }),
      onCollision: () =>
        this.commitRun(
          updateRun(this.run, { code: generateSessionCode(random.getBytes) }),
        ),
      onRoomEntered: () => {
        this.commitRun(this.run);
        this.pingResponder.startRelaySync();
      },
    });
    this.finishTimer = new RestartableTimer(scheduler, () =>
      verifier.runWhenVerified(() => this.checkFinish()),
    );

    channel.onStatus(() => this.publishSnapshot());
    channel.onMessage(message => this.handleMessage(message));
    clock.steps.subscribe(() => this.propagateChange());
    verifier.settlements.subscribe(() =>
      this.commitRun(incrementEpoch(this.run)),
    );
    this.unsubscribeStorage = records.recoveries.onExternalChange(id => {
      if (id === record.id) {
        void this.checkForTakeover();
      }
    });
  }

  start(): void {
    this.commitRun(this.run);
  }

  shareCode(): void {
    if (!this.link.isClosed) {
      this.claim.start();
      this.publishSnapshot();
    }
  }

  sendControl(action: TimerAction, tapMonotonicMs: number): void {
    this.link.verifier.runWhenVerified(() => {
      const { deviceId, displayName } = this.context.profile;
      const event = createTapEvent(
        this.run.state,
        action,
        this.hostClock.convertMonotonicMs(tapMonotonicMs),
        deviceId,
      );
      const { run, refusal } = applyControl(
        this.run,
        event,
        displayName,
        this.hostClock.getNowMs(),
      );
      if (run !== this.run) {
        this.commitRun(run);
      }
      if (refusal) {
        this.context.listener.onControlFailure({ action, reason: refusal });
      }
    });
  }

  setGuestsCanControl(guestsCanControl: boolean): void {
    if (guestsCanControl !== this.run.state.guestsCanControl) {
      this.commitRun(updateRun(this.run, { guestsCanControl }));
    }
  }

  getSyncBoundMs(): number {
    return 0;
  }

  close(): void {
    this.link.close();
    this.claim.stop();
    this.sender.stop();
    this.pingResponder.stopRelaySync();
    this.finishTimer.stop();
    this.unsubscribeStorage();
  }

  leave(): void {
    // A replaced tab is already closed, and the record belongs to its successor.
    if (!this.link.isClosed) {
      this.close();
      void this.context.records.recoveries.removeRecord(this.record.id);
    }
  }

  private handleMessage(message: RelayMessage): void {
    if (message.type === 'control') {
      this.link.verifier.runWhenVerified(() =>
        this.handleGuestControl(message),
      );
    } else if (message.type === 'error' && message.reason === 'replaced') {
      this.handleTakeover();
    } else if (message.type === 'presence' || message.type === 'error') {
      this.publishSnapshot();
    }
  }

  private handleGuestControl(message: RelayMessageOf<'control'>): void {
    const { run, result, reason } = applyGuestControl(
      this.run,
      this.appliedEventIds,
      message,
      this.hostClock.getNowMs(),
    );
    const { eventId } = message.event;
    if (run !== this.run) {
      if (eventId && result === 'applied') {
        this.appliedEventIds = [...this.appliedEventIds, eventId].slice(
          -MAX_APPLIED_EVENT_COUNT,
        );
      }
      this.commitRun(run);
    }
    if (eventId) {
      // The guest stops resending at the ack, so the change must be stored first.
      void this.lastSave.then(() => {
        const { epoch, version } = this.run.state;
        this.link.channel.send({
          type: 'ack',
          to: message.from,
          eventId,
          result,
          reason,
          epoch,
          version,
        });
      });
    }
  }

  private commitRun(run: Run): void {
    this.run = this.link.verifier.acceptCredit() ? incrementEpoch(run) : run;
    if (this.claim.isInRoom) {
      this.sender.broadcastState();
    }
    this.propagateChange();
  }

  /** Refreshes everything derived from the run and the clock. */
  private propagateChange(): void {
    if (this.link.isClosed) {
      return;
    }
    this.saveRecord();
    this.scheduleFinish();
    this.publishSnapshot();
  }

  private saveRecord(): void {
    const { deviceMs, wallMs } = this.link.clock.readTime();
    this.lastSave = this.context.records.recoveries.saveRecord(this.record.id, {
      ...this.record,
      run: this.run,
      appliedEventIds: this.appliedEventIds,
      isShared: this.claim.isClaimed,
      clockSkewMs: deviceMs - wallMs,
      savedAtWallMs: wallMs,
    });
  }

  private scheduleFinish(): void {
    const { state } = this.run;
    const remainingMs =
      getTotalMs(state) - getElapsedMs(state, this.hostClock.getNowMs());
    if (state.status === 'running' && Number.isFinite(remainingMs)) {
      this.finishTimer.start(remainingMs);
    } else {
      this.finishTimer.stop();
    }
  }

  private checkFinish(): void {
    const run = commitFinish(this.run, this.hostClock.getNowMs());
    if (run === this.run) {
      this.scheduleFinish();
    } else {
      this.commitRun(run);
    }
  }

  /** Detects a resume in another tab, which the relay cannot report for an unshared session. */
  private async checkForTakeover(): Promise<void> {
    const storedRecord = await this.context.records.recoveries.loadRecord(
      this.record.id,
    );
    if (
      !this.link.isClosed &&
      storedRecord &&
      storedRecord.run.state.epoch > this.run.state.epoch
    ) {
      this.handleTakeover();
    }
  }

  private handleTakeover(): void {
    this.close();
    this.publishSnapshot();
  }

  private publishSnapshot(): void {
    const isReplaced = this.link.isClosed;
    this.link.publishSnapshot(
      {
        id: this.record.id,
        role: 'host',
        state: this.run.state,
        unconfirmedLapTotals: [],
        hostStatus: isReplaced ? 'replaced' : 'connected',
        shareStatus: this.claim.status,
      },
      this.hostClock,
      isReplaced ? this.hostClock.getNowMs() : null,
    );
  }
}
