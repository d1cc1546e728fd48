import type { ReactNode } from 'react';
import type { TimerReadout } from '../../hooks/useTimerReadout';
import type { SessionSnapshot } from '../../session/snapshot';

export interface SessionViewProps {
  snapshot: SessionSnapshot;
  readout: TimerReadout;
}

export interface SessionLayoutProps extends SessionViewProps {
  notices: ReactNode;
}

export interface FullScreenLayoutProps extends SessionLayoutProps {
  unit: number;
  isLandscape: boolean;
  onExit: () => void;
}
