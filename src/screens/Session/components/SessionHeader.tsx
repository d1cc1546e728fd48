import { useNavigation } from '@react-navigation/native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import MaximizeIcon from 'lucide-react-native/icons/maximize';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { Typography } from '../../../components/Typography';
import { MODE_LABELS } from '../../../constants/labels';
import { isCountUpMode } from '../../../timer/modes';
import type { SessionSnapshot } from '../../../types/session';
import { AlertToggles } from './AlertToggles';
import { useStyles } from './SessionHeader.styles';
import { StatusPills } from './StatusPills';

const MIN_SINGLE_ROW_WIDTH = 620;
const MIN_LABELLED_SHARE_WIDTH = 380;

export function SessionHeader({
  snapshot,
  onFullScreen,
}: {
  snapshot: SessionSnapshot;
  onFullScreen: () => void;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { id, state } = snapshot;
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const ShareButton =
    width / fontScale >= MIN_LABELLED_SHARE_WIDTH ? PillButton : IconButton;

  const statusRow = (
    <View style={[styles.row, styles.statusRow]}>
      <StatusPills snapshot={snapshot} />
      {!isCountUpMode(state.mode) && <AlertToggles />}
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          label="Leave"
          icon={ArrowLeftIcon}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Typography variant="heading" role="heading">
            {state.title ?? MODE_LABELS[state.mode]}
          </Typography>
          {state.title !== null && (
            <Typography variant="caption" tone="mutedForeground">
              {MODE_LABELS[state.mode]}
            </Typography>
          )}
        </View>
        {isSingleRow && statusRow}
        <IconButton
          label="Full screen"
          icon={MaximizeIcon}
          onPress={onFullScreen}
        />
        <ShareButton
          label="Share"
          icon={Share2Icon}
          variant="tinted"
          onPress={() => navigation.navigate('Share', { id })}
        />
      </View>
      {!isSingleRow && statusRow}
    </View>
  );
}
