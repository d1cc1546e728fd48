import type { PropsWithChildren, ReactNode } from 'react';
import { TapGuardContext } from '../context/touchContexts';
import { useTapGuard } from '../hooks/useTapGuard';

/** Makes the buttons inside ignore the second half of the double tap that revealed them. */
export function TapGuard({ children }: PropsWithChildren): ReactNode {
  return <TapGuardContext value={useTapGuard()}>{children}</TapGuardContext>;
}
