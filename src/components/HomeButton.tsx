import type { ReactNode } from 'react';
import { useOpenHome } from '../hooks/useOpenHome';
import { PillButton, type PillButtonProps } from './PillButton';

export function HomeButton({
  variant,
}: Pick<PillButtonProps, 'variant'>): ReactNode {
  const openHome = useOpenHome();
  return <PillButton label="Go to Home" variant={variant} onPress={openHome} />;
}
