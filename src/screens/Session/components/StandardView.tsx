import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { deferComponent } from '../../../components/deferComponent';
import { isCountUpMode } from '../../../timer/modes';
import type { SessionViewProps } from '../sessionViewProps';
import { ElapsedCard } from './ElapsedCard';
import { PhaseCard } from './PhaseCard';
import { PhaseDetails } from './PhaseDetails';
import { SessionHeader } from './SessionHeader';
import { SessionNotices } from './SessionNotices';
import { useStyles } from './StandardView.styles';
import { TimerControls } from './TimerControls';

const DeferredLapPanel = deferComponent(
  async () => (await import('./laps/LapPanel')).LapPanel,
);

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
  const isTall = height >= MIN_TALL_HEIGHT;
  // A countdown has too few details to fill a tall second column.
  const hasTwoColumns =
    width >= MIN_TWO_COLUMN_WIDTH &&
    width > height &&
    !(isTall && snapshot.state.mode === 'countdown');
  const needsFullHeightRing = hasTwoColumns && !isCountUp && !isTall;

  const notices = <SessionNotices snapshot={snapshot} />;
  const timer = isCountUp ? (
    <ElapsedCard {...viewProps} isExpanded={hasTwoColumns} />
  ) : (
    <PhaseCard {...viewProps} />
  );
  const controls = <TimerControls {...viewProps} />;

  return (
    <SafeAreaView style={styles.fill}>
      <View style={[styles.page, hasTwoColumns && styles.widePage]}>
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
                <View style={styles.fill}>
                  <DeferredLapPanel {...viewProps} />
                </View>
              </>
            ) : (
              <ScrollView
                tabIndex={0}
                style={styles.scroller}
                contentContainerStyle={styles.scrollContent}
              >
                {notices}
                {!hasTwoColumns && timer}
                <PhaseDetails {...viewProps} isTall={hasTwoColumns && isTall} />
              </ScrollView>
            )}
            {(!hasTwoColumns || needsFullHeightRing) && controls}
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}
