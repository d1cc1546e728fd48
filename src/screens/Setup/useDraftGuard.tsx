import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useDialogs } from '../../hooks/useDialogs';
import type { SetupDraft } from '../../hooks/useSetupDraft';
import type { SetupValues } from './setupValues';

/** The parts of the form that take effort to enter again. */
function getTypedContent({
  title,
  exercises,
  workoutText,
  workout,
}: SetupValues): string {
  return JSON.stringify([title, exercises, workoutText, workout]);
}

/** Keeps typed text across a reload, and asks before going back would lose it. The result marks it as saved. */
export function useDraftGuard(
  { getValues, subscribe }: UseFormReturn<SetupValues>,
  initialValues: SetupValues,
  draft: SetupDraft,
): () => void {
  const navigation = useNavigation();
  const { openDialog } = useDialogs();
  const savedContent = useRef(getTypedContent(initialValues));
  const hasUnsavedContent = useCallback(
    () => getTypedContent(getValues()) !== savedContent.current,
    [getValues],
  );
  const [isGuarding, setIsGuarding] = useState(draft.storedText !== '');

  function markSaved(): void {
    savedContent.current = getTypedContent(getValues());
    draft.storeText(null);
  }

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          const isUnsaved = hasUnsavedContent();
          setIsGuarding(isUnsaved);
          draft.storeText(isUnsaved ? JSON.stringify(getValues()) : null);
        },
      }),
    [draft, getValues, hasUnsavedContent, subscribe],
  );

  usePreventRemove(isGuarding, ({ data: { action } }) => {
    function leaveScreen(): void {
      markSaved();
      navigation.dispatch(action);
    }
    if (hasUnsavedContent()) {
      openDialog(
        <ConfirmDialog
          title="Discard this setup?"
          message="What you typed isn’t saved."
          choices={[{ label: 'Discard', onChoose: leaveScreen }]}
        />,
      );
    } else {
      leaveScreen();
    }
  });

  return markSaved;
}
