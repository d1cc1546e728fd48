import type { RelayMessage } from '../../../protocol/relayMessages';
import type { SessionEvent } from '../../session/reducer/sessionEvent';
import type { Session } from '../../session/session';
import { getDeviceMs } from '../../timer/clock/deviceClock';
import type { RealtimeChannel } from '../../types/realtime';
import type { Settings } from '../../types/records';
import type { Services } from '../../types/services';
import type { RecordStores } from '../storage/recordStores';

/** What every effect may use. An effect changes the session only through `dispatch`. */
export interface EffectContext {
  services: Services;
  records: RecordStores;
  getSession(): Session;
  getSettings(): Settings;
  dispatch(event: SessionEvent): void;
}

export interface ChannelContext extends EffectContext {
  channel: RealtimeChannel;
}

/** Each method is called after the reducer has run. No effect depends on another's turn. */
export interface SessionEffect {
  handleChange?(session: Session, previous: Session): void;
  handleMessage?(message: RelayMessage): void;
  stop?(): void;
}

export function readDeviceMs({ services, getSession }: EffectContext): number {
  return getDeviceMs(
    getSession().deviceClock,
    services.timeSource.readMonotonicMs(),
  );
}
