import { useState, type ReactNode } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import type { ParseResult } from '../../input/parseResult';
import type { PillButtonProps } from '../PillButton';
import { TextField } from '../TextField';
import { Dialog } from './Dialog';

export interface NameAction extends Pick<PillButtonProps, 'label' | 'variant'> {
  parseName: (input: string) => ParseResult<string>;
  onSubmit: (name: string) => void;
}

interface NameDialogProps {
  title: string;
  fieldLabel: string;
  hint?: string;
  initialName: string;
  /** Enter runs the last one. */
  actions: NameAction[];
}

/** Asks for a name. It stays open, with the reason, until an action accepts it. */
export function NameDialog({
  title,
  fieldLabel,
  hint,
  initialName,
  actions,
}: NameDialogProps): ReactNode {
  const { closeDialog } = useDialogs();
  const defaultAction = actions[actions.length - 1];
  const [input, setInput] = useState(initialName);
  const [checkedAction, setCheckedAction] = useState(defaultAction);

  function runAction(action: NameAction | undefined): void {
    const name = action?.parseName(input).value;
    setCheckedAction(action);
    if (name !== undefined) {
      closeDialog();
      action?.onSubmit(name);
    }
  }

  return (
    <Dialog
      title={title}
      buttons={actions.map(action => ({
        label: action.label,
        variant: action.variant,
        onPress: () => runAction(action),
      }))}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        hint={hint}
        value={input}
        error={checkedAction?.parseName(input).error}
        onChangeText={setInput}
        onSubmitEditing={() => runAction(defaultAction)}
      />
    </Dialog>
  );
}
