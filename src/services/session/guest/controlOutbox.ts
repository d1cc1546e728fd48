import type { AckMessage } from '../../../../protocol/clientMessages';
import type { ControlEvent } from '../../../../protocol/controlEvent';
import type { SessionState } from '../../../../protocol/sessionState';
import { compareRevisions, type Revision } from '../../../timer/run';
import type { ControlFailure } from '../../../types/session';
import type { Scheduler } from '../../../types/time';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import {
  hasTimedOut,
  isIntentValid,
  isReflectedInState,
  type PendingControl,
} from './pendingControl';

const ACK_TIMEOUT_MS = 2500;
const TIMEOUT_CHECK_INTERVAL_MS = 500;
/** Keeps resends on a fast network below the relay's message rate limit. */
const MIN_SEND_INTERVAL_MS = 15;

export interface OutboxDelegate {
  getHostState(): SessionState;
  getHostNowMs(): number;
  isClockVerified(): boolean;
  isHostReachable(): boolean;
  sendEvent(event: ControlEvent): void;
  /** `failureReason` is null when the control took effect or was superseded. */
  onResolved(
    control: PendingControl,
    failureReason: ControlFailure['reason'] | null,
  ): void;
}

/** Sends a guest's controls one at a time, in tap order, until each is applied or abandoned. */
export class ControlOutbox {
  controls: readonly PendingControl[] = [];
  /** Pending while a control is in flight. */
  private readonly ackTimer: RestartableTimer;
  private readonly pacingTimer: RestartableTimer;
  private readonly timeoutTimer: RestartableTimer;
  private lastAckRevision: Revision = { epoch: 0, version: 0 };

  constructor(
    scheduler: Scheduler,
    private readonly delegate: OutboxDelegate,
  ) {
    this.ackTimer = new RestartableTimer(scheduler, () => this.processQueue());
    this.pacingTimer = new RestartableTimer(scheduler, () =>
      this.processQueue(),
    );
    this.timeoutTimer = new RestartableTimer(scheduler, () =>
      this.processQueue(),
    );
  }

  addControl(control: PendingControl): void {
    this.controls = [...this.controls, control];
    this.processQueue();
  }

  handleAck(ack: AckMessage): void {
    const control = this.findNextControl();
    if (control?.event.eventId !== ack.eventId) {
      return;
    }
    this.ackTimer.stop();
    this.lastAckRevision = { epoch: ack.epoch, version: ack.version };
    if (ack.result === 'applied') {
      control.appliedRevision = this.lastAckRevision;
    } else if (ack.result === 'refused') {
      this.resolveControl(control, ack.reason ?? 'not-allowed');
    }
    this.processQueue();
  }

  /** For a new connection, on which no ack can arrive for an earlier send. */
  restartSending(): void {
    this.ackTimer.stop();
    this.processQueue();
  }

  processQueue(): void {
    if (this.controls.length === 0) {
      return;
    }
    this.timeoutTimer.start(TIMEOUT_CHECK_INTERVAL_MS);
    // A false clock jump would time every control out.
    if (!this.delegate.isClockVerified()) {
      return;
    }
    const state = this.delegate.getHostState();
    const hostNowMs = this.delegate.getHostNowMs();
    for (const control of this.controls) {
      if (control.appliedRevision) {
        if (compareRevisions(state, control.appliedRevision) >= 0) {
          this.resolveControl(control, null);
        }
      } else if (hasTimedOut(control, hostNowMs)) {
        this.resolveControl(
          control,
          isReflectedInState(control, state) ? null : 'unconfirmed',
        );
      }
    }
    this.sendNextControl(state, hostNowMs);
  }

  stop(): void {
    this.ackTimer.stop();
    this.pacingTimer.stop();
    this.timeoutTimer.stop();
  }

  private findNextControl(): PendingControl | undefined {
    return this.controls.find(control => !control.appliedRevision);
  }

  private sendNextControl(state: SessionState, hostNowMs: number): void {
    const control = this.findNextControl();
    if (
      !control ||
      this.ackTimer.isPending ||
      this.pacingTimer.isPending ||
      !this.delegate.isHostReachable()
    ) {
      return;
    }
    // A lap is valid in any state. Other intents need the state that the last ack named.
    const isStateBehind = compareRevisions(state, this.lastAckRevision) < 0;
    if (isStateBehind && control.event.type !== 'lap') {
      return;
    }
    if (!isIntentValid(control, state, hostNowMs)) {
      const isLostReset =
        control.event.type === 'reset' && !isReflectedInState(control, state);
      this.resolveControl(control, isLostReset ? 'unconfirmed' : null);
      this.sendNextControl(state, hostNowMs);
      return;
    }
    control.wasSent = true;
    this.ackTimer.start(ACK_TIMEOUT_MS);
    this.pacingTimer.start(MIN_SEND_INTERVAL_MS);
    this.delegate.sendEvent({
      ...control.event,
      baseVersion: (isStateBehind ? this.lastAckRevision : state).version,
    });
  }

  private resolveControl(
    resolvedControl: PendingControl,
    failureReason: ControlFailure['reason'] | null,
  ): void {
    this.controls = this.controls.filter(
      control => control !== resolvedControl,
    );
    this.delegate.onResolved(resolvedControl, failureReason);
  }
}
