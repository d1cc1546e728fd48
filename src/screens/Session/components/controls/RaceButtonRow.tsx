import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SessionViewProps } from '../../sessionViewProps';
import { useIsShortWindow } from '../../useIsShortWindow';
import { MainButton } from './MainButton';
import { useStyles } from './RaceButtonRow.styles';
import { ResetButton } from './ResetButton';
import { UndoButton } from './UndoButton';

/** Reset, Undo and the main button, each in a slot of its own so that none ever moves. */
export function RaceButtonRow(viewProps: SessionViewProps): ReactNode {
  const styles = useStyles();
  const buttonStyle = [styles.button, !useIsShortWindow() && styles.tallButton];
  return (
    <View style={styles.row}>
      <ResetButton {...viewProps} style={buttonStyle} />
      <View style={styles.undoSlot}>
        <UndoButton {...viewProps} />
      </View>
      <MainButton
        {...viewProps}
        variant={viewProps.readout.status === 'running' ? 'tinted' : 'primary'}
        style={buttonStyle}
      />
    </View>
  );
}
