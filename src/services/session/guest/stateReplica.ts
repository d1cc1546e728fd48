import type { SessionState } from '../../../../protocol/sessionState';
import { getElapsedMs } from '../../../timer/elapsed';
import type { TimerAction } from '../../../types/session';
import { generateHexId } from '../../../primitives/random';
import type { HostClock } from '../../clock/hostClock';
import type { SessionContext } from '../sessionContext';
import type { SessionLink } from '../sessionLink';
import { createTapEvent } from '../tapEvent';
import { ControlOutbox } from './controlOutbox';
import {
  createPendingControl,
  predictState,
  type Prediction,
} from './pendingControl';
import {
  deletePendingLap,
  loadPendingLaps,
  savePendingLap,
} from './pendingLapStorage';

export interface ReplicaOptions {
  context: SessionContext;
  link: SessionLink;
  hostClock: HostClock;
  hostTag: string;
  getHostState(): SessionState;
  isHostReachable(): boolean;
  onChange(): void;
}

/** The host's state, with the guest's unconfirmed taps applied on top. */
export class StateReplica {
  readonly outbox: ControlOutbox;

  constructor(private readonly options: ReplicaOptions) {
    const { context, link, hostClock } = options;
    this.outbox = new ControlOutbox(context.scheduler, {
      getHostState: options.getHostState,
      getHostNowMs: () => hostClock.getNowMs(),
      isClockVerified: () => link.verifier.isVerified(),
      isHostReachable: options.isHostReachable,
      sendEvent: event => link.channel.send({ type: 'control', event }),
      onResolved(control, reason) {
        deletePendingLap(context, control);
        options.onChange();
        if (reason) {
          context.listener.onControlFailure({
            action: control.event.type,
            reason,
          });
        }
      },
    });
    void this.restorePendingLaps();
  }

  getPrediction(): Prediction {
    return predictState(
      this.options.getHostState(),
      this.outbox.controls,
      this.options.hostClock.getNowMs(),
    );
  }

  addTap(action: TimerAction, tapMonotonicMs: number): void {
    const { context, hostClock, hostTag, onChange } = this.options;
    const { state } = this.getPrediction();
    const event = {
      ...createTapEvent(
        state,
        action,
        hostClock.convertMonotonicMs(tapMonotonicMs),
        context.profile.deviceId,
      ),
      eventId: generateHexId(context.random),
    };
    const control = createPendingControl(
      state,
      event,
      getElapsedMs(state, event.sentAtHostMs),
    );
    if (action === 'lap') {
      savePendingLap(context, control, hostTag);
    }
    this.outbox.addControl(control);
    onChange();
  }

  discardPendingLaps(): void {
    this.outbox.controls.forEach(control =>
      deletePendingLap(this.options.context, control),
    );
  }

  private async restorePendingLaps(): Promise<void> {
    const { context, link, hostTag, onChange } = this.options;
    const controls = await loadPendingLaps(
      context,
      this.options.getHostState(),
      hostTag,
    );
    if (link.isClosed) {
      return;
    }
    for (const control of controls) {
      if (
        !this.outbox.controls.some(
          ({ event }) => event.eventId === control.event.eventId,
        )
      ) {
        this.outbox.addControl(control);
        onChange();
      }
    }
  }
}
