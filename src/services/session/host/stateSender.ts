import { MAX_STATE_RECIPIENT_COUNT } from '../../../../protocol/limits';
import type { SessionState } from '../../../../protocol/sessionState';
import type { RealtimeChannel } from '../../../types/realtime';
import { Throttle } from '../../../primitives/throttle';
import type { SessionContext } from '../sessionContext';

const MIN_COOLDOWN_MS = 50;
const MAX_COOLDOWN_MS = 2000;
const ROOM_BYTES_PER_MS = 4000;
const ESTIMATED_BASE_BYTES = 400;
const ESTIMATED_LAP_BYTES = 100;

/** Sends the host's state at a pace that no burst of controls or joins can exceed. */
export class StateSender {
  private readonly broadcastThrottle: Throttle;
  private readonly replyThrottle: Throttle;
  private readonly waitingConnectionIds = new Set<string>();
  private guestCount = 0;

  constructor(
    private readonly channel: RealtimeChannel,
    context: SessionContext,
    private readonly getState: () => SessionState,
  ) {
    // Separate throttles, so that a stream of joiners never delays a Start.
    this.broadcastThrottle = new Throttle(context, () => this.sendState());
    this.replyThrottle = new Throttle(context, () => this.sendReplies());
    channel.onMessage(message => {
      if (message.type === 'presence') {
        this.guestCount = message.count - 1;
      } else if (message.type === 'joined' || message.type === 'resync') {
        this.waitingConnectionIds.add(message.from);
        this.replyThrottle.requestRun();
      }
    });
  }

  broadcastState(): void {
    this.broadcastThrottle.requestRun();
  }

  stop(): void {
    this.broadcastThrottle.stop();
    this.replyThrottle.stop();
  }

  private sendReplies(): number {
    const connectionIds = [...this.waitingConnectionIds];
    this.waitingConnectionIds.clear();
    let cooldownMs = 0;
    while (connectionIds.length > 0) {
      cooldownMs += this.sendState(
        connectionIds.splice(0, MAX_STATE_RECIPIENT_COUNT),
      );
    }
    return Math.min(cooldownMs, MAX_COOLDOWN_MS);
  }

  /** Returns a cooldown proportional to the bytes that the relay must write. */
  private sendState(to?: string[]): number {
    const state = this.getState();
    this.channel.send({ type: 'state', state, to });
    const stateBytes =
      ESTIMATED_BASE_BYTES + state.laps.length * ESTIMATED_LAP_BYTES;
    const cooldownMs =
      (stateBytes * (to?.length ?? this.guestCount)) / ROOM_BYTES_PER_MS;
    return Math.min(Math.max(cooldownMs, MIN_COOLDOWN_MS), MAX_COOLDOWN_MS);
  }
}
