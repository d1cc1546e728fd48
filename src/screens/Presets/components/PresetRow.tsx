import PencilIcon from 'lucide-react-native/icons/pencil';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { PresetCard } from '../../../components/PresetCard';
import type { Preset } from '../../../types/records';
import { useStyles } from './PresetRow.styles';

interface PresetRowProps {
  preset: Preset;
  onStart: () => void;
  onEdit: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function PresetRow({
  preset,
  onStart,
  onEdit,
  onRename,
  onDelete,
}: PresetRowProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse swipe ends with a click on the card, which must not press anything.
  const isSwiped = useRef(false);
  const ignoreAfterSwipe = (action: () => void) => () =>
    !isSwiped.current && action();

  function closeAndRun(action: () => void): void {
    swipeable.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      renderRightActions={() => (
        // These repeat the card's own buttons, so assistive technology and Tab skip them.
        <View aria-hidden style={styles.swipeActions}>
          <PillButton
            label="Rename"
            variant="tinted"
            tabIndex={-1}
            onPress={() => closeAndRun(onRename)}
          />
          <PillButton
            label="Delete"
            variant="danger"
            tabIndex={-1}
            onPress={() => closeAndRun(onDelete)}
          />
        </View>
      )}
    >
      <PresetCard preset={preset} onPress={ignoreAfterSwipe(onStart)}>
        <IconButton
          label={`Edit ${preset.name}`}
          icon={SlidersHorizontalIcon}
          variant="plain"
          onPress={ignoreAfterSwipe(onEdit)}
        />
        <IconButton
          label={`Rename ${preset.name}`}
          icon={PencilIcon}
          variant="plain"
          onPress={ignoreAfterSwipe(onRename)}
        />
        <IconButton
          label={`Delete ${preset.name}`}
          icon={TrashIcon}
          variant="plain"
          onPress={ignoreAfterSwipe(onDelete)}
        />
      </PresetCard>
    </Swipeable>
  );
}
