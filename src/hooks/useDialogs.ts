import {
  DialogsContext,
  useRequiredContext,
  type Dialogs,
} from '../context/appContexts';

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}
