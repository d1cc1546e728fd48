import type { TimerReadout } from '../../hooks/useTimerReadout';
import type { SessionSnapshot } from '../../types/session';

export interface SessionViewProps {
  snapshot: SessionSnapshot;
  readout: TimerReadout;
}
