import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import StrikethroughIcon from 'lucide-react-native/icons/strikethrough';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_LAP_NAME_LENGTH } from '../../../protocol/limits';
import type { LapCorrection } from '../../../protocol/run';
import { useDialogs } from '../../hooks/useDialogs';
import { parseText } from '../../input/textInput';
import type { LapEntry } from '../../session/lapEntries';
import {
  isCounted,
  type CountedLap,
  type LapTable,
  type LapView,
} from '../../session/lapTable';
import { getPersonName, isolateText, joinDetails } from '../../text/phrases';
import { formatElapsed } from '../../timer/durationFormat';
import { Dialog } from '../dialogs/Dialog';
import { PillButton } from '../PillButton';
import { TextField } from '../TextField';
import { useStyles } from './LapDialog.styles';

interface LapDialogProps {
  initialRow: CountedLap | LapEntry;
  table: LapTable;
  view: LapView;
  onCorrect: (lapId: string, correction: LapCorrection) => void;
}

function describeRow(row: CountedLap | LapEntry, view: LapView): string {
  if (!isCounted(row)) {
    return 'Struck out';
  }
  return view === 'laps' ? `Lap ${row.index}` : `Place ${row.place}`;
}

/** Names, strikes out or restores a lap. Next and Enter move on to the following lap with the keyboard still open. */
export function LapDialog({
  initialRow,
  table,
  view,
  onCorrect,
}: LapDialogProps): ReactNode {
  const styles = useStyles();
  const { closeDialog } = useDialogs();
  const inputRef = useRef<TextInput>(null);
  const [row, setRow] = useState(initialRow);
  const [input, setInput] = useState(row.name ?? '');
  const { value: name, error } = parseText(input, MAX_LAP_NAME_LENGTH);
  const nextRow = table.rows.slice(table.rows.indexOf(row) + 1).find(isCounted);

  /** Closes the dialog unless there is a `followingRow` to show. */
  function saveName(followingRow?: CountedLap): void {
    if (name === undefined) {
      return;
    }
    if (name !== (row.name ?? '')) {
      onCorrect(row.id, { name });
    }
    if (followingRow) {
      setRow(followingRow);
      setInput(followingRow.name ?? '');
      inputRef.current?.focus();
    } else {
      closeDialog();
    }
  }

  function toggleStruck(): void {
    onCorrect(row.id, { isStruck: !row.isStruck });
    saveName();
  }

  const isInvalid = error !== undefined;
  return (
    <Dialog
      title={joinDetails([describeRow(row, view), formatElapsed(row.totalMs)])}
      buttons={[
        { label: 'Save', disabled: isInvalid, onPress: () => saveName() },
      ]}
    >
      <TextField
        ref={inputRef}
        autoFocus
        label="Name"
        hint={`A name or a number. Tapped by ${isolateText(getPersonName(row.authorName))}.`}
        value={input}
        error={error}
        onChangeText={setInput}
        onSubmitEditing={() => saveName(nextRow)}
        blurOnSubmit={false}
        enterKeyHint={nextRow ? 'next' : 'done'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <View style={styles.actions}>
        <PillButton
          label={row.isStruck ? 'Restore' : 'Strike out'}
          icon={row.isStruck ? Undo2Icon : StrikethroughIcon}
          variant="outline"
          disabled={isInvalid}
          onPress={toggleStruck}
          style={styles.action}
        />
        <PillButton
          label="Next"
          icon={ArrowDownIcon}
          variant="tinted"
          disabled={isInvalid || !nextRow}
          onPress={() => saveName(nextRow)}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}
