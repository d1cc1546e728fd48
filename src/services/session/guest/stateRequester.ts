import type { RelayMessage } from '../../../../protocol/relayMessages';
import { isHostReachable, type Session } from '../../../session/session';
import type { ChannelContext, SessionEffect } from '../sessionEffect';

/** Longer than the host's longest cooldown. */
const REPLY_TIMEOUT_MS = 3500;

/** Asks the host for the whole state while this guest is known to have missed one. */
export class StateRequester implements SessionEffect {
  private requestedMonotonicMs = 0;

  constructor(private readonly context: ChannelContext) {}

  handleChange(session: Session, previous: Session): void {
    if (!isHostReachable(previous)) {
      // Entering the room is itself a request.
      this.requestedMonotonicMs =
        this.context.services.timeSource.readMonotonicMs();
    } else if (!previous.isStateIncomplete) {
      this.requestMissingState(session);
    }
  }

  /** A heartbeat queues behind a state that is on its way, so a slow link never gets that state twice. */
  handleMessage({ type }: RelayMessage): void {
    if (
      type === 'heartbeat' &&
      this.context.services.timeSource.readMonotonicMs() -
        this.requestedMonotonicMs >=
        REPLY_TIMEOUT_MS
    ) {
      this.requestMissingState(this.context.getSession());
    }
  }

  private requestMissingState(session: Session): void {
    if (session.isStateIncomplete && isHostReachable(session)) {
      this.requestedMonotonicMs =
        this.context.services.timeSource.readMonotonicMs();
      this.context.channel.send({ type: 'resync' });
    }
  }
}
