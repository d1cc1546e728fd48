import { useEffect, useReducer } from 'react';
import { useFormContext } from 'react-hook-form';
import type { WorkoutItem } from '../../../../protocol/workout';
import type { SetupValues } from '../setupValues';
import { createEditorItems, getUnusedId, type EditorItem } from './editorItems';
import { applyEditorOperation, type EditorOperation } from './editorOperations';

interface EditorState {
  items: EditorItem[];
  /** The one item whose fields are shown. */
  openId: number | null;
  /** The items before the last change, if that change removed any. */
  undoItems: EditorItem[] | null;
}

export type EditorAction =
  | EditorOperation
  | { type: 'toggle'; id: number }
  | { type: 'load'; workout: WorkoutItem[]; isUndoable: boolean }
  | { type: 'undo' };

export interface WorkoutEditorState extends EditorState {
  dispatch: (action: EditorAction) => void;
}

function reduceEditor(
  { items, openId, undoItems }: EditorState,
  action: EditorAction,
): EditorState {
  switch (action.type) {
    case 'toggle':
      return {
        items,
        undoItems,
        openId: action.id === openId ? null : action.id,
      };
    case 'load':
      return {
        items: createEditorItems(action.workout),
        openId: null,
        undoItems: action.isUndoable ? items : null,
      };
    case 'undo':
      return { items: undoItems ?? items, openId: null, undoItems: null };
    default:
      return {
        items: applyEditorOperation(items, action),
        openId:
          action.type === 'append' || action.type === 'duplicate'
            ? getUnusedId(items)
            : openId,
        undoItems: action.type === 'delete' ? items : null,
      };
  }
}

/** Keeps the tree outside the form, which copies every value and so would render all the rows at each key. */
export function useWorkoutEditor(): WorkoutEditorState {
  const { getValues, setValue } = useFormContext<SetupValues>();
  const [state, dispatch] = useReducer(reduceEditor, null, () => ({
    items: getValues().workout,
    openId: null,
    undoItems: null,
  }));
  useEffect(
    () => setValue('workout', state.items, { shouldValidate: true }),
    [setValue, state.items],
  );
  return { ...state, dispatch };
}
