import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface RemovalGuardProps {
  title: string;
  actionLabel: string;
  /** Called when the screen is about to close. Null lets it close without a question. */
  getWarning: () => string | null;
  onRemove?: () => void;
}

/** Intercepts every way of closing the screen: a button, a gesture, the back key or a link. */
export function RemovalGuard({
  title,
  actionLabel,
  getWarning,
  onRemove,
}: RemovalGuardProps): ReactNode {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<{
    message: string;
    action: NavigationAction;
  } | null>(null);

  function removeScreen(action: NavigationAction): void {
    onRemove?.();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    const message = getWarning();
    if (message === null) {
      removeScreen(action);
    } else {
      setQuestion({ message, action });
    }
  });

  return (
    question && (
      <ConfirmDialog
        title={title}
        message={question.message}
        actionLabel={actionLabel}
        onConfirm={() => removeScreen(question.action)}
        onClose={() => setQuestion(null)}
      />
    )
  );
}
