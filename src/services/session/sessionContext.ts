import type { RealtimeChannel } from '../../types/realtime';
import type { Services } from '../../types/services';
import type { SessionListener } from '../../types/session';
import type { RecordStores } from '../storage/recordStores';

/** What a host or guest session depends on. */
export interface SessionContext extends Pick<
  Services,
  'timeSource' | 'scheduler' | 'visibility' | 'random' | 'serverOrigin'
> {
  openChannel(code: string): RealtimeChannel;
  records: RecordStores;
  listener: SessionListener;
  profile: { deviceId: string; clientId: string; displayName: string };
}
