import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { MODE_LABELS } from '../../../constants/labels';
import type { SessionSnapshot } from '../../../session/snapshot';
import { getTitle } from '../../../text/phrases';
import { isCountUpMode } from '../../../timer/modes';
import { MenuButton } from './MenuButton';
import { useStyles } from './SessionHeader.styles';

const MIN_LABELLED_SHARE_WIDTH = 380;
const MAX_LARGE_TITLE_LENGTH = 14;

/** `children` go between the title and Share. */
export function SessionHeader({
  snapshot,
  children,
}: PropsWithChildren<{ snapshot: SessionSnapshot }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { id, state } = snapshot;
  const title = getTitle(state.title, state.run.setup.mode);
  const isTitleLong =
    title.length > MAX_LARGE_TITLE_LENGTH * (width / MIN_LABELLED_SHARE_WIDTH);
  const ShareButton =
    width / fontScale >= MIN_LABELLED_SHARE_WIDTH && !isTitleLong
      ? PillButton
      : IconButton;

  return (
    <View style={styles.row}>
      <IconButton
        label="Back"
        icon={ArrowLeftIcon}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Typography
          variant={isTitleLong ? 'label' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Typography>
        {state.title !== null && !isCountUpMode(state.run.setup.mode) && (
          <Typography
            variant="caption"
            tone="mutedForeground"
            maxFontSizeMultiplier={1.4}
          >
            {MODE_LABELS[state.run.setup.mode]}
          </Typography>
        )}
      </View>
      {children}
      <ShareButton
        label="Share"
        icon={Share2Icon}
        variant="tinted"
        disabled={snapshot.access === 'inactive'}
        onPress={() => navigation.navigate('Share', { id })}
      />
      <MenuButton snapshot={snapshot} />
    </View>
  );
}
