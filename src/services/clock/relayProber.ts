import type { RelayMessageOf } from '../../../protocol/relayMessages';
import {
  addLinkSample,
  createLinkSample,
  type LinkSample,
  type RoundTrip,
} from '../../timer/clock/linkSamples';
import type { ChannelContext } from '../session/sessionEffect';
import { BurstSender } from './burstSender';

const PROBES_PER_BURST = 3;
/** About the first 6 s, and then the first 4 minutes, of a link. */
const EARLY_BURST_INTERVALS = [
  { untilSampleCount: 40, intervalMs: 500 },
  { untilSampleCount: 280, intervalMs: 3500 },
];

/** Collects samples of the relay's clock minus this device's, at a rate that falls as they accumulate. */
export class RelayProber {
  private readonly sender: BurstSender<{ t0: number; relayTime: number }>;
  private relayId = '';
  private history: readonly LinkSample[] = [];
  private newSampleCount = 0;

  constructor(
    private readonly context: ChannelContext,
    steadyBurstIntervalMs: number,
    private readonly onFitDue: () => void,
  ) {
    this.sender = new BurstSender(context, {
      requestType: 'heartbeat',
      burstSize: PROBES_PER_BURST,
      getIntervalMs: () =>
        EARLY_BURST_INTERVALS.find(
          ({ untilSampleCount }) => this.samples.length < untilSampleCount,
        )?.intervalMs ?? steadyBurstIntervalMs,
      onReply: ({ t0, relayTime }, receivedMs) =>
        this.addRoundTrip(this.relayId, {
          sentMs: t0,
          remoteReceivedMs: relayTime,
          remoteSentMs: relayTime,
          receivedMs,
        }),
      onBurstEnd: () => this.handleBurstEnd(),
    });
  }

  /** Empty from a relay restart or a clock adjustment until the next reply. */
  get samples(): readonly LinkSample[] {
    return this.history[0]?.timelineId === this.getTimelineId()
      ? this.history
      : [];
  }

  setRunning(isRunning: boolean): void {
    this.sender.setRunning(isRunning);
  }

  handleHeartbeat({
    relayId,
    relayTime,
    t0,
  }: RelayMessageOf<'heartbeat'>): void {
    this.relayId = relayId;
    if (t0 !== undefined) {
      this.sender.handleReply({ t0, relayTime });
    }
  }

  addRoundTrip(relayId: string, roundTrip: RoundTrip): void {
    this.relayId = relayId;
    this.newSampleCount += 1;
    this.history = addLinkSample(
      this.history,
      createLinkSample(roundTrip, this.getTimelineId()),
    );
  }

  /** The longer the history, the more a fit costs and the less one burst changes it. */
  private handleBurstEnd(): void {
    if (this.newSampleCount >= Math.sqrt(this.samples.length)) {
      this.newSampleCount = 0;
      this.onFitDue();
    }
  }

  private getTimelineId(): string {
    return `${this.relayId}/${this.context.getSession().deviceClock.originMs}`;
  }
}
