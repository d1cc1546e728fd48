import MaximizeIcon from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { SessionSnapshot } from '../../../session/snapshot';
import { isCountUpMode } from '../../../timer/modes';
import { MuteButton } from './MuteButton';
import { StatusPills } from './StatusPills';
import { useStyles } from './StatusRow.styles';

export function StatusRow({
  snapshot,
  onFullScreen,
}: {
  snapshot: SessionSnapshot;
  onFullScreen: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.pills}>
        <StatusPills snapshot={snapshot} />
      </View>
      {!isCountUpMode(snapshot.state.run.setup.mode) && <MuteButton />}
      <IconButton
        label="Full screen"
        icon={MaximizeIcon}
        onPress={onFullScreen}
      />
    </View>
  );
}
