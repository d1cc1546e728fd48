import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import CopyIcon from 'lucide-react-native/icons/copy';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useStyles } from './ItemActions.styles';
import type { WorkoutEditorState } from './useWorkoutEditor';

export function ItemActions({
  id,
  noun,
  dispatch,
}: {
  id: number;
  noun: 'step' | 'block';
  dispatch: WorkoutEditorState['dispatch'];
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        label={`Move ${noun} up`}
        icon={ArrowUpIcon}
        onPress={() => dispatch({ type: 'move', id, direction: -1 })}
      />
      <IconButton
        label={`Move ${noun} down`}
        icon={ArrowDownIcon}
        onPress={() => dispatch({ type: 'move', id, direction: 1 })}
      />
      <IconButton
        label={`Duplicate ${noun}`}
        icon={CopyIcon}
        onPress={() => dispatch({ type: 'duplicate', id })}
      />
      <IconButton
        label={`Delete ${noun}`}
        icon={TrashIcon}
        onPress={() => dispatch({ type: 'delete', id })}
        style={styles.delete}
      />
    </View>
  );
}
