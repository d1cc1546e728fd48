import MinimizeIcon from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../../components/IconButton';
import { ACCENT_PAIR, getPhaseColors } from '../../../../constants/theme';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize';
import { isCountUpMode } from '../../../../timer/modes';
import { hasControlRights } from '../../../../session/sessionRules';
import type { SessionViewProps } from '../../sessionViewProps';
import { AlertToggles } from '../AlertToggles';
import { MainTime } from '../MainTime';
import { SessionNotices } from '../SessionNotices';
import { TimerControls } from '../TimerControls';
import { FadingView } from './FadingView';
import { useFullScreen } from './useFullScreen';
import { useIdleFade } from './useIdleFade';
import { FullScreenHeading } from './FullScreenHeading';
import { FullScreenInvitation } from './FullScreenInvitation';
import { FullScreenSummary } from './FullScreenSummary';
import { useStyles } from './FullScreenView.styles';

/** The full-screen view. Its text scales with `unit`, a hundredth of the shorter side. */
export function FullScreenView({
  snapshot,
  readout,
  onExit,
}: SessionViewProps & { onExit: () => void }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [timeArea, handleTimeLayout] = useMeasuredSize({
    width: width * 0.9,
    height: height * 0.5,
  });
  const [areControlsVisible, handleTouchEnd] = useIdleFade();
  useFullScreen(onExit);
  const isCountUp = isCountUpMode(snapshot.state.mode);
  const { fill, foreground } = isCountUp
    ? ACCENT_PAIR
    : getPhaseColors(readout.phase);
  const unit = Math.min(width, height) / 100;
  const isLandscape = width > height;

  const controls = hasControlRights(snapshot) && (
    <FadingView
      isVisible={areControlsVisible}
      style={[styles.controls, isLandscape && styles.inlineControls]}
    >
      <TimerControls snapshot={snapshot} readout={readout} />
    </FadingView>
  );

  return (
    <SafeAreaView
      onTouchEnd={handleTouchEnd}
      style={[styles.fill, { backgroundColor: fill }]}
    >
      <StatusBar hidden />
      <View style={[styles.fill, { padding: 4 * unit, gap: unit }]}>
        <View style={[styles.header, !isLandscape && styles.stackedHeader]}>
          <FullScreenHeading
            snapshot={snapshot}
            readout={readout}
            unit={unit}
            color={foreground}
          />
          <FadingView isVisible={areControlsVisible} style={styles.toolbar}>
            {!isCountUp && <AlertToggles />}
            <IconButton
              label="Exit full screen"
              icon={MinimizeIcon}
              onPress={onExit}
            />
          </FadingView>
        </View>
        <SessionNotices snapshot={snapshot} />
        <View onLayout={handleTimeLayout} style={styles.timeArea}>
          <View style={styles.timeLayer}>
            <MainTime
              readout={readout}
              maxWidth={timeArea.width}
              maxFontSize={timeArea.height}
              color={foreground}
            />
          </View>
        </View>
        <View style={styles.footer}>
          <View style={styles.fill}>
            <FullScreenSummary
              snapshot={snapshot}
              readout={readout}
              unit={unit}
              color={foreground}
            />
          </View>
          {isLandscape && controls}
          <View style={[styles.corner, isLandscape && styles.fill]}>
            <FullScreenInvitation
              snapshot={snapshot}
              unit={unit}
              color={foreground}
              areControlsVisible={areControlsVisible}
            />
          </View>
        </View>
        {!isLandscape && controls}
      </View>
    </SafeAreaView>
  );
}
