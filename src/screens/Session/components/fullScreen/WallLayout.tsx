import MinimizeIcon from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../../components/IconButton';
import { LOCKED_NOTE, MODE_LABELS } from '../../../../constants/labels';
import { getPhaseColors } from '../../../../constants/theme';
import { hasControlRights } from '../../../../session/controls/controlAccess';
import { describePhase, describePosition } from '../../../../text/descriptions';
import { formatRemaining } from '../../../../timer/durationFormat';
import { listPlanSteps } from '../../../../timer/plan';
import type { FullScreenLayoutProps } from '../../sessionViewProps';
import { PhaseButtons } from '../controls/PhaseControls';
import { UndoButton } from '../controls/UndoButton';
import { DisplayText } from '../DisplayText';
import { MuteButton } from '../MuteButton';
import { FadingView } from './FadingView';
import { FillingTime } from './FillingTime';
import { FittedText } from './FittedText';
import {
  FullScreenInvitation,
  useInvitationToggle,
} from './FullScreenInvitation';
import { useIdleFade } from './useIdleFade';
import { WallBadges } from './WallBadges';
import { WallFooter } from './WallFooter';
import { useStyles } from './WallLayout.styles';

/** Full screen for the modes that count down, made to be read from across a room. */
export function WallLayout({
  notices,
  unit,
  isLandscape,
  onExit,
  ...viewProps
}: FullScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const [areControlsVisible, handleTouchEnd] = useIdleFade();
  const { snapshot, readout } = viewProps;
  const { state, access } = snapshot;
  const { plan, phase } = readout;
  const { fill, foreground: color } = getPhaseColors(phase);
  const longestMs = Math.max(
    ...listPlanSteps(plan.root).map(step => step.durationMs),
    phase ? phase.endMs - phase.startMs : 0,
  );
  const phaseId = phase?.kind === 'countdown' ? undefined : 'phase';

  const position = (
    <View style={[styles.position, { gap: 4 * unit }]}>
      {phase?.name ? (
        <DisplayText testID={phaseId} size={7 * unit} color={color}>
          {describePhase(phase)}
        </DisplayText>
      ) : null}
      <DisplayText size={7 * unit} color={color}>
        {describePosition(phase)}
      </DisplayText>
    </View>
  );
  const controls = hasControlRights(access) && (
    <FadingView
      isVisible={areControlsVisible}
      style={[styles.controls, isLandscape && styles.cornerControls]}
    >
      <UndoButton {...viewProps} />
      <PhaseButtons {...viewProps} />
    </FadingView>
  );
  const invitation = useInvitationToggle(snapshot, unit);

  return (
    <SafeAreaView
      onTouchEnd={handleTouchEnd}
      style={[styles.fill, { backgroundColor: fill }]}
    >
      <View style={[styles.fill, { padding: 3 * unit }]}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <FittedText
              text={state.title ?? MODE_LABELS[state.run.setup.mode]}
              height={Math.max(30, 6 * unit)}
              maxSize={4.5 * unit}
              color={color}
            />
            {access === 'locked' && (
              <DisplayText size={2.6 * unit} color={color}>
                {LOCKED_NOTE}
              </DisplayText>
            )}
          </View>
          {isLandscape && position}
          <FadingView isVisible={areControlsVisible} style={styles.toolbar}>
            {invitation.button}
            <MuteButton />
            <IconButton
              label="Exit full screen"
              icon={MinimizeIcon}
              onPress={onExit}
            />
          </FadingView>
        </View>
        {!isLandscape && position}
        <View style={styles.notices}>{notices}</View>
        <FittedText
          role="heading"
          testID={phase?.name ? 'exercise' : phaseId}
          text={phase?.name || describePhase(phase)}
          height={(isLandscape ? 16 : 36) * unit}
          maxSize={16 * unit}
          color={color}
          style={styles.centered}
        />
        <FillingTime
          readout={readout}
          color={color}
          widestText={formatRemaining(longestMs)}
        />
        <View style={isLandscape && { paddingHorizontal: 24 * unit }}>
          <WallBadges {...viewProps} unit={unit} />
        </View>
        <WallFooter readout={readout} unit={unit} color={color}>
          {isLandscape && controls}
          {invitation.isVisible && (
            <View style={isLandscape && { marginTop: -9 * unit }}>
              <FullScreenInvitation
                snapshot={snapshot}
                unit={unit}
                color={color}
              />
            </View>
          )}
        </WallFooter>
        {!isLandscape && controls}
      </View>
    </SafeAreaView>
  );
}
