import type { RelayMessage } from '../../../protocol/relayMessages';
import type { ClockAdjustment } from '../../timer/clock/deviceClock';
import type { ClockQuality } from '../../timer/clock/hostClock';
import type { OffsetEstimate } from '../../timer/clock/offsetEstimate';
import type { Cue } from '../../timer/cues';
import type { ConnectionStatus } from '../../types/realtime';
import type { ControlRequest } from '../controls/control';
import type { PendingControl } from '../session';
import type { SessionRecord } from '../sessionRecord';

export type SessionEvent =
  // From the user.
  | {
      type: 'tap';
      request: ControlRequest;
      eventId: string;
      tapMonotonicMs: number;
    }
  | { type: 'share' }
  | { type: 'keepGoing' }
  | { type: 'rename'; displayName: string }
  | { type: 'setGuestsCanControl'; canControl: boolean }
  | {
      type: 'setParticipantCanControl';
      participantId: string;
      canControl: boolean;
    }
  | { type: 'leave'; keepsRecord: boolean }
  | { type: 'end' }
  // From the relay.
  | { type: 'connection'; status: ConnectionStatus }
  | { type: 'message'; message: RelayMessage }
  | { type: 'replaceCode'; code: string }
  // From storage. `record` is null when another tab deleted it.
  | { type: 'foreignRecord'; record: SessionRecord | null }
  | { type: 'storedLaps'; laps: PendingControl[] }
  // From the clocks. `tick` carries nothing but its time.
  | { type: 'tick' }
  | { type: 'cue'; cue: Cue }
  | { type: 'clockVerified'; falseAdjustments: ClockAdjustment[] }
  | { type: 'clockEstimated'; estimate: OffsetEstimate; quality: ClockQuality };

export type SessionEventOf<Type extends SessionEvent['type']> = Extract<
  SessionEvent,
  { type: Type }
>;
