import { applyJitter } from '../../primitives/random';
import { RestartableTimer } from '../../primitives/restartableTimer';
import { readDeviceMs, type ChannelContext } from '../session/sessionEffect';

const REPLY_TIMEOUT_MS = 2000;
const INTERVAL_JITTER = 0.1;

export interface BurstOptions<Reply> {
  requestType: 'ping' | 'heartbeat';
  burstSize: number;
  /** From the start of the burst that has ended to the start of the next. */
  getIntervalMs(): number;
  onReply(reply: Reply, receivedDeviceMs: number): void;
  onBurstEnd(): void;
}

/** Sends bursts of timestamped requests. Each waits for the previous reply, or they would queue and act as one sample. */
export class BurstSender<Reply extends { t0: number }> {
  private readonly burstTimer: RestartableTimer;
  private readonly replyTimer: RestartableTimer;
  /** The `t0` of each recent unanswered request, oldest first. */
  private unansweredRequests: number[] = [];
  private sentCount = 0;
  private burstStartMs = 0;

  constructor(
    private readonly context: ChannelContext,
    private readonly options: BurstOptions<Reply>,
  ) {
    const { scheduler } = context.services;
    this.burstTimer = new RestartableTimer(scheduler, () => this.startBurst());
    this.replyTimer = new RestartableTimer(scheduler, () =>
      this.continueBurst(),
    );
  }

  get isRunning(): boolean {
    return this.burstTimer.isPending || this.replyTimer.isPending;
  }

  setRunning(isRunning: boolean): void {
    if (!isRunning) {
      this.burstTimer.stop();
      this.replyTimer.stop();
      this.unansweredRequests = [];
    } else if (!this.isRunning) {
      this.startBurst();
    }
  }

  /** Starts the next burst now, unless one is under way or the sender is stopped. */
  skipInterval(): void {
    if (this.burstTimer.isPending) {
      this.startBurst();
    }
  }

  /** Ignores a reply to any other sender's request. */
  handleReply(reply: Reply): void {
    const receivedDeviceMs = readDeviceMs(this.context);
    const requestIndex = this.unansweredRequests.indexOf(reply.t0);
    if (requestIndex === -1) {
      return;
    }
    this.unansweredRequests = this.unansweredRequests.slice(requestIndex + 1);
    this.options.onReply(reply, receivedDeviceMs);
    if (this.unansweredRequests.length === 0 && this.replyTimer.isPending) {
      this.continueBurst();
    }
  }

  private startBurst(): void {
    this.burstTimer.stop();
    this.sentCount = 0;
    this.burstStartMs = readDeviceMs(this.context);
    this.sendRequest();
  }

  private continueBurst(): void {
    if (this.sentCount < this.options.burstSize) {
      this.sendRequest();
      return;
    }
    const intervalMs = applyJitter(
      this.context.services.random,
      this.options.getIntervalMs(),
      INTERVAL_JITTER,
    );
    this.replyTimer.stop();
    this.burstTimer.start(
      Math.max(0, this.burstStartMs + intervalMs - readDeviceMs(this.context)),
    );
    this.options.onBurstEnd();
  }

  private sendRequest(): void {
    const { requestType, burstSize } = this.options;
    const t0 = readDeviceMs(this.context);
    this.context.channel.send({ type: requestType, t0 });
    this.sentCount += 1;
    this.unansweredRequests = [...this.unansweredRequests, t0].slice(
      -burstSize,
    );
    this.replyTimer.start(REPLY_TIMEOUT_MS);
  }
}
