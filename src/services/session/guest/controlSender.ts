import * as v from 'valibot';
import { controlEventSchema } from '../../../../protocol/controlEvent';
import { RestartableTimer } from '../../../primitives/restartableTimer';
import { Throttle } from '../../../primitives/throttle';
import { getControlRule } from '../../../session/controls/controlRules';
import { listSendableControls } from '../../../session/outbox';
import { isHostReachable, type Session } from '../../../session/session';
import type { ChannelContext, SessionEffect } from '../sessionEffect';

const RESEND_DELAY_MS = 4000;
/** Together these keep a backlog of laps below the relay's message rate limit. */
const MAX_BATCH_SIZE = 40;
const COOLDOWN_PER_CONTROL_MS = 12;

/** Sends the outbox, and sends again whatever the host's state still does not reflect. */
export class ControlSender implements SessionEffect {
  private readonly throttle: Throttle;
  private readonly resendTimer: RestartableTimer;
  /** The controls in flight, by event id. */
  private transmissions = new Map<
    string,
    { baseVersion: number; sentMonotonicMs: number }
  >();

  constructor(private readonly context: ChannelContext) {
    this.throttle = new Throttle(context.services, () =>
      this.sendDueControls(),
    );
    this.resendTimer = new RestartableTimer(context.services.scheduler, () =>
      this.throttle.requestRun(),
    );
  }

  handleChange(session: Session, previous: Session): void {
    const isSameHost =
      isHostReachable(session) &&
      session.state?.hostEpoch === previous.state?.hostEpoch;
    const sendableIds = new Set(
      listSendableControls(session).map(({ eventId }) => eventId),
    );
    this.transmissions = new Map(
      [...this.transmissions].filter(
        ([eventId]) => isSameHost && sendableIds.has(eventId),
      ),
    );
    if (sendableIds.size > 0) {
      this.throttle.requestRun();
    }
  }

  stop(): void {
    this.throttle.stop();
    this.resendTimer.stop();
  }

  /** Returns the cooldown. */
  private sendDueControls(): number {
    const { channel, services, getSession } = this.context;
    const session = getSession();
    const controls = listSendableControls(session);
    if (!session.state || !isHostReachable(session) || controls.length === 0) {
      return 0;
    }
    const baseVersion = session.state.version;
    const sentMonotonicMs = services.timeSource.readMonotonicMs();
    const dueControls = controls.filter(({ type, eventId }) => {
      const transmission = this.transmissions.get(eventId);
      return (
        !transmission ||
        sentMonotonicMs - transmission.sentMonotonicMs >= RESEND_DELAY_MS ||
        (getControlRule(type).needsCurrentVersion &&
          transmission.baseVersion !== baseVersion)
      );
    });

    const batch = dueControls.slice(0, MAX_BATCH_SIZE);
    for (const control of batch) {
      this.transmissions.set(control.eventId, { baseVersion, sentMonotonicMs });
      // Parsing drops the author, which only the relay may state.
      channel.send({
        type: 'control',
        event: v.parse(controlEventSchema, { ...control, baseVersion }),
      });
    }
    this.resendTimer.start(RESEND_DELAY_MS / 4);
    return batch.length * COOLDOWN_PER_CONTROL_MS;
  }
}
