import type {
  RelayMessage,
  RelayMessageOf,
} from '../../../protocol/relayMessages';
import { isHostReachable, type Session } from '../../session/session';
import { getTimelineId } from '../../session/sharedState';
import { isClockVerified } from '../../timer/clock/deviceClock';
import {
  addLinkSample,
  createLinkSample,
  type LinkSample,
  type OffsetLine,
} from '../../timer/clock/linkSamples';
import {
  CONVERGED_SAMPLE_COUNT,
  getClockQuality,
  selectMeasurement,
  type Measurement,
} from '../../timer/clock/measurement';
import {
  countSamples,
  createEstimate,
  estimateOffset,
  PINGS_PER_BURST,
  type ClockSamples,
} from '../../timer/clock/offsetEstimate';
import {
  readDeviceMs,
  type ChannelContext,
  type SessionEffect,
} from '../session/sessionEffect';
import { BurstSender } from './burstSender';
import { RelayProber } from './relayProber';

const PING_BURST_INTERVAL_MS = 30_000;
/** Applies until the estimate has converged. */
const EARLY_PING_BURST_INTERVAL_MS = 3500;
const PROBE_BURST_INTERVAL_MS = 9000;

type Pong = RelayMessageOf<'pong'>;

/** Bounds the host's clock minus this device's. */
export function createPathSample(
  { t0, hostTime }: Pong,
  receivedMs: number,
  timelineId: string,
): LinkSample {
  return createLinkSample(
    {
      sentMs: t0,
      remoteReceivedMs: hostTime,
      remoteSentMs: hostTime,
      receivedMs,
    },
    timelineId,
  );
}

/** Pings the host, probes the relay, and reports each new estimate of the host's clock. */
export class GuestClockSync implements SessionEffect {
  private readonly pingSender: BurstSender<Pong>;
  private readonly relayProber: RelayProber;
  private pathSamples: LinkSample[] = [];
  private hostLinkSamples: LinkSample[] = [];
  private reportedHostLink: OffsetLine | null = null;
  /** That of the latest pong. Null after an interruption, when the samples may be out of date. */
  private timelineId: string | null = null;
  private selectedMeasurement: Measurement | null = null;

  constructor(private readonly context: ChannelContext) {
    this.relayProber = new RelayProber(context, PROBE_BURST_INTERVAL_MS, () =>
      this.reportEstimate(),
    );
    this.pingSender = new BurstSender(context, {
      requestType: 'ping',
      burstSize: PINGS_PER_BURST,
      getIntervalMs: () =>
        countSamples(this.samples) < CONVERGED_SAMPLE_COUNT
          ? EARLY_PING_BURST_INTERVAL_MS
          : PING_BURST_INTERVAL_MS,
      onReply: (pong, receivedMs) => this.handlePong(pong, receivedMs),
      onBurstEnd: () => this.reportEstimate(),
    });
  }

  private get samples(): ClockSamples {
    return {
      path: this.pathSamples,
      guestLink: this.relayProber.samples,
      hostLink: this.hostLinkSamples,
      reportedHostLink: this.reportedHostLink,
    };
  }

  handleChange(session: Session, previous: Session): void {
    const { state, deviceClock } = session;
    if (!isHostReachable(session) || !isClockVerified(deviceClock)) {
      this.stop();
      return;
    }
    this.pingSender.setRunning(true);
    if (
      state &&
      previous.state &&
      getTimelineId(state) !== getTimelineId(previous.state)
    ) {
      this.pingSender.skipInterval();
    }
    this.updateProbing();
  }

  handleMessage(message: RelayMessage): void {
    if (message.type === 'pong') {
      this.pingSender.handleReply(message);
    } else if (message.type === 'heartbeat') {
      this.relayProber.handleHeartbeat(message);
    }
  }

  stop(): void {
    this.timelineId = null;
    this.pingSender.setRunning(false);
    this.relayProber.setRunning(false);
  }

  private updateProbing(): void {
    this.relayProber.setRunning(
      this.timelineId !== null && this.hostLinkSamples.length > 0,
    );
  }

  private handlePong(pong: Pong, receivedMs: number): void {
    const { t0, hostTime, relayId, relayPingTime, relayPongTime, hostLink } =
      pong;
    const { originMs } = this.context.getSession().deviceClock;
    this.timelineId = `${pong.timelineId}/${originMs}`;
    const pathSample = createPathSample(pong, receivedMs, this.timelineId);
    const { deviceMs } = pathSample;
    this.pathSamples = addLinkSample(this.pathSamples, pathSample);
    this.reportedHostLink = hostLink
      ? { ...hostLink, referenceDeviceMs: deviceMs }
      : null;

    if (relayPingTime === undefined) {
      this.hostLinkSamples = [];
    } else {
      this.relayProber.addRoundTrip(relayId, {
        sentMs: t0,
        remoteReceivedMs: relayPingTime,
        remoteSentMs: relayPongTime,
        receivedMs,
      });
      this.hostLinkSamples = addLinkSample(this.hostLinkSamples, {
        lowerMs: hostTime - relayPongTime,
        upperMs: hostTime - relayPingTime,
        deviceMs,
        timelineId: `${pong.timelineId}/${relayId}`,
      });
    }
    this.updateProbing();
    // Each of the first pongs improves the estimate enough to be worth a render.
    if (countSamples(this.samples) < PINGS_PER_BURST) {
      this.reportEstimate();
    }
  }

  private reportEstimate(): void {
    const { samples, timelineId } = this;
    const sampleCount = countSamples(samples);
    if (timelineId === null || sampleCount === 0) {
      return;
    }
    const latest = {
      ...estimateOffset(samples, readDeviceMs(this.context)),
      sampleCount,
      timelineId,
    };
    const selected = selectMeasurement(this.selectedMeasurement, latest);
    this.selectedMeasurement = selected;
    this.context.dispatch({
      type: 'clockEstimated',
      estimate: createEstimate(selected, latest),
      quality: getClockQuality(selected, latest),
    });
  }
}
