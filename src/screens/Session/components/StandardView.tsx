import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { deferComponent } from '../../../components/deferComponent';
import { isCountUpMode } from '../../../timer/modes';
import type { SessionLayoutProps } from '../sessionViewProps';
import { useIsShortWindow } from '../useIsShortWindow';
import { PhaseControls } from './controls/PhaseControls';
import { RaceControls } from './controls/RaceControls';
import { ElapsedCard } from './ElapsedCard';
import { PhaseCard } from './PhaseCard';
import { PhaseDetails } from './PhaseDetails';
import { SessionHeader } from './SessionHeader';
import { useStyles } from './StandardView.styles';
import { StatusRow } from './StatusRow';

const DeferredLapPanel = deferComponent(
  async () => (await import('./LapPanel')).LapPanel,
);

const MIN_TWO_COLUMN_WIDTH = 540;
const MIN_SINGLE_HEADER_WIDTH = 620;
const MIN_TALL_HEIGHT = 520;
/** Below this, as at high zoom, one column has no room for fixed controls, so the whole page scrolls. */
const MIN_FIXED_LAYOUT_HEIGHT = 400;

/** The controls stay outside every scroll view if they can, since a touch-down there could be the start of a scroll. */
export function StandardView({
  onFullScreen,
  notices,
  ...viewProps
}: SessionLayoutProps & { onFullScreen: () => void }): ReactNode {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const { snapshot } = viewProps;
  const { mode } = snapshot.state.run.setup;
  const isCountUp = isCountUpMode(mode);
  const isTall = height >= MIN_TALL_HEIGHT;
  // A countdown has too few details to fill a tall second column.
  const hasTwoColumns =
    width >= MIN_TWO_COLUMN_WIDTH &&
    width > height &&
    !(isTall && mode === 'countdown');
  const needsFullHeightRing = hasTwoColumns && !isCountUp && !isTall;
  const hasSingleHeader = width / fontScale >= MIN_SINGLE_HEADER_WIDTH;
  const isScrolling = !hasTwoColumns && height < MIN_FIXED_LAYOUT_HEIGHT;
  const isShort = useIsShortWindow();
  const spacing = isShort ? styles.tight : styles.roomy;

  const statusRow = (
    <StatusRow snapshot={snapshot} onFullScreen={onFullScreen} />
  );
  const timer = isCountUp ? (
    <ElapsedCard {...viewProps} isExpanded={hasTwoColumns} />
  ) : (
    <PhaseCard {...viewProps} />
  );
  const controls = isCountUp ? (
    <RaceControls {...viewProps} hasTwoColumns={hasTwoColumns} />
  ) : (
    <PhaseControls {...viewProps} />
  );

  const page = (
    <View
      style={[
        styles.page,
        spacing,
        !isShort && styles.roomyPage,
        hasTwoColumns && styles.widePage,
      ]}
    >
      <SessionHeader snapshot={snapshot}>
        {hasSingleHeader && statusRow}
      </SessionHeader>
      {!hasSingleHeader && !isScrolling && statusRow}
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={[styles.fill, spacing]}>
            {timer}
            {!needsFullHeightRing && controls}
          </View>
        )}
        <View
          style={[styles.fill, spacing, hasTwoColumns && styles.sideColumn]}
        >
          {isCountUp ? (
            <>
              {!hasTwoColumns && timer}
              <View style={[styles.clipped, spacing]}>
                {notices}
                <DeferredLapPanel {...viewProps} />
              </View>
            </>
          ) : (
            <ScrollView
              tabIndex={0}
              style={styles.scroller}
              contentContainerStyle={[styles.scrollContent, spacing]}
            >
              {!isScrolling && notices}
              {!hasTwoColumns && timer}
              {isScrolling && notices}
              <PhaseDetails {...viewProps} isTall={hasTwoColumns && isTall} />
            </ScrollView>
          )}
          {(!hasTwoColumns || needsFullHeightRing) && controls}
        </View>
      </View>
      {!hasSingleHeader && isScrolling && statusRow}
    </View>
  );

  return (
    <SafeAreaView style={styles.fill}>
      {isScrolling ? (
        <ScrollView contentContainerStyle={styles.scrollingPage}>
          {page}
        </ScrollView>
      ) : (
        page
      )}
    </SafeAreaView>
  );
}
