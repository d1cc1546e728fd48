import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { isCountUpMode } from '../../../timer/modes';
import type { SessionViewProps } from '../sessionViewProps';
import { ElapsedCard } from './ElapsedCard';
import { LapPanel } from './laps/LapPanel';
import { PhaseCard } from './PhaseCard';
import { PhaseDetails } from './PhaseDetails';
import { SessionHeader } from './SessionHeader';
import { SessionNotices } from './SessionNotices';
import { useStyles } from './StandardView.styles';
import { TimerControls } from './TimerControls';

const MIN_TWO_COLUMN_WIDTH = 540;
const MIN_TALL_HEIGHT = 520;

/** The controls stay outside every scroll view, where a touch-down could be the start of a scroll. */
export function StandardView({
  onFullScreen,
  ...viewProps
}: SessionViewProps & { onFullScreen: () => void }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { snapshot } = viewProps;
  const isCountUp = isCountUpMode(snapshot.state.mode);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH && width > height;
  const needsFullHeightRing =
    hasTwoColumns && !isCountUp && height < MIN_TALL_HEIGHT;

  const notices = <SessionNotices snapshot={snapshot} />;
  const timer = isCountUp ? (
    <ElapsedCard {...viewProps} isExpanded={hasTwoColumns} />
  ) : (
    <PhaseCard {...viewProps} />
  );
  const controls = <TimerControls {...viewProps} />;

  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.page}>
        <SessionHeader snapshot={snapshot} onFullScreen={onFullScreen} />
        <View style={styles.columns}>
          {hasTwoColumns && (
            <View style={styles.column}>
              {timer}
              {!needsFullHeightRing && controls}
            </View>
          )}
          <View style={[styles.column, hasTwoColumns && styles.sideColumn]}>
            {isCountUp ? (
              <>
                {notices}
                {!hasTwoColumns && timer}
                <LapPanel {...viewProps} />
              </>
            ) : (
              <ScrollView
                tabIndex={0}
                style={styles.scroller}
                contentContainerStyle={styles.scrollContent}
              >
                {notices}
                {!hasTwoColumns && timer}
                <PhaseDetails
                  {...viewProps}
                  showsSchedule={hasTwoColumns && height >= MIN_TALL_HEIGHT}
                />
              </ScrollView>
            )}
            {(!hasTwoColumns || needsFullHeightRing) && controls}
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}
