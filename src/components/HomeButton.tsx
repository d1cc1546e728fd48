import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PillButton, type PillButtonProps } from './PillButton';

/** Replaces every open screen with Home. */
export function HomeButton({
  variant,
}: Pick<PillButtonProps, 'variant'>): ReactNode {
  const navigation = useNavigation();
  return (
    <PillButton
      label="Go to Home"
      variant={variant}
      onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  );
}
