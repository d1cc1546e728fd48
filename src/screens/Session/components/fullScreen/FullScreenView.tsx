import type { ReactNode } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';
import { isCountUpMode } from '../../../../timer/modes';
import type { SessionLayoutProps } from '../../sessionViewProps';
import { RaceLayout } from './RaceLayout';
import { useFullScreen } from './useFullScreen';
import { WallLayout } from './WallLayout';

/** Its text scales with `unit`, a hundredth of the shorter side. */
export function FullScreenView(
  props: SessionLayoutProps & { onExit: () => void },
): ReactNode {
  const { width, height } = useWindowDimensions();
  useFullScreen(props.onExit);
  const Layout = isCountUpMode(props.snapshot.state.run.setup.mode)
    ? RaceLayout
    : WallLayout;
  return (
    <>
      <StatusBar hidden />
      <Layout
        {...props}
        unit={Math.min(width, height) / 100}
        isLandscape={width > height}
      />
    </>
  );
}
