import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { RemovalGuard } from '../../../components/RemovalGuard';
import { useRuntime } from '../../../hooks/useRuntime';
import type { SetupValues } from '../setupValues';

/** Asks before going back would lose typed text. */
export function DiscardGuard(): ReactNode {
  const { store } = useRuntime();
  const { dirtyFields } = useFormState<SetupValues>();
  const hasSessionStarted = (): boolean =>
    store.getState().session.snapshot !== null;

  return (
    (dirtyFields.title || dirtyFields.exercises) && (
      <RemovalGuard
        title="Discard this setup?"
        actionLabel="Discard"
        getWarning={() =>
          hasSessionStarted() ? null : 'What you typed isn’t saved.'
        }
      />
    )
  );
}
