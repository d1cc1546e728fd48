import MinimizeIcon from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../../components/IconButton';
import { ToastSlot } from '../../../../components/toasts/ToastSlot';
import { Touchable } from '../../../../components/Touchable';
import { LOCKED_NOTE, STATUS_LABELS } from '../../../../constants/labels';
import { ACCENT_PAIR } from '../../../../constants/theme';
import { hasControlRights } from '../../../../session/controls/controlAccess';
import { getDisplayedStatus } from '../../../../session/snapshot';
import { getTitle, joinDetails } from '../../../../text/phrases';
import { formatElapsed } from '../../../../timer/durationFormat';
import { getDisplayedLapMs, numberLaps } from '../../../../timer/laps';
import type { FullScreenLayoutProps } from '../../sessionViewProps';
import { RaceButtonRow } from '../controls/RaceButtonRow';
import { useLapControl } from '../controls/useLapControl';
import { DisplayText } from '../DisplayText';
import { StatusPills } from '../StatusPills';
import { FillingTime } from './FillingTime';
import { FittedText } from './FittedText';
import {
  FullScreenInvitation,
  useInvitationToggle,
} from './FullScreenInvitation';
import { useStyles } from './RaceLayout.styles';

const { foreground: PAD_TEXT_COLOR } = ACCENT_PAIR;

/** Full screen for the modes that count up: a strip of controls over one large Lap pad. Nothing fades. */
export function RaceLayout({
  notices,
  unit,
  isLandscape,
  onExit,
  ...viewProps
}: FullScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const lapProps = useLapControl(viewProps);
  const { snapshot, readout } = viewProps;
  const { state, laps, access } = snapshot;
  const status = getDisplayedStatus(snapshot, readout.status);
  const invitation = useInvitationToggle(snapshot, unit);
  const lastLap = numberLaps(laps).pop();
  const textProps = { color: PAD_TEXT_COLOR, style: styles.centered };
  const buttons = (
    <View style={isLandscape && styles.fill}>
      {hasControlRights(access) && <RaceButtonRow {...viewProps} />}
    </View>
  );

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.strip}>
        <StatusPills snapshot={snapshot} />
        {isLandscape && buttons}
        <View style={styles.toolbar}>
          {invitation.button}
          <IconButton
            label="Exit full screen"
            icon={MinimizeIcon}
            onPress={onExit}
          />
        </View>
      </View>
      {!isLandscape && buttons}
      {notices}
      <View style={styles.pad}>
        <Touchable {...lapProps} style={styles.padButton} />
        <View style={[styles.padContent, { padding: 4 * unit }]}>
          <View style={styles.padHeader}>
            <View style={styles.fill}>
              <FittedText
                {...textProps}
                role="heading"
                text={getTitle(state.title, state.run.setup.mode)}
                height={12 * unit}
                maxSize={7 * unit}
              />
              <DisplayText {...textProps} size={5 * unit}>
                {STATUS_LABELS[status]}
              </DisplayText>
            </View>
            {invitation.isVisible && (
              <FullScreenInvitation
                snapshot={snapshot}
                unit={unit}
                color={PAD_TEXT_COLOR}
              />
            )}
          </View>
          <FillingTime readout={readout} color={PAD_TEXT_COLOR} />
          <DisplayText {...textProps} size={8 * unit}>
            {lastLap &&
              joinDetails([
                `Lap ${lastLap.index}`,
                formatElapsed(lastLap.totalMs),
              ])}
          </DisplayText>
          <DisplayText {...textProps} size={4 * unit}>
            {lastLap && `Lap time ${formatElapsed(getDisplayedLapMs(lastLap))}`}
          </DisplayText>
          <View style={styles.messageLine}>
            <ToastSlot />
          </View>
          <DisplayText {...textProps} size={4 * unit}>
            {access === 'locked'
              ? LOCKED_NOTE
              : !lapProps.disabled && 'Tap anywhere for a lap'}
          </DisplayText>
        </View>
      </View>
    </SafeAreaView>
  );
}
