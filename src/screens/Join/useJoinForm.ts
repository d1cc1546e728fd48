import {
  useFocusEffect,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useRuntime } from '../../hooks/useRuntime';
import type { TabRoutes } from '../../types/routes';
import type { JoinAttempt } from '../../types/session';
import { parseCodeInput } from '../../input/codeInput';

interface JoinForm {
  input: string;
  inputError: string | undefined;
  joinAttempt: JoinAttempt | null;
  changeInput: (input: string) => void;
  submitInput: () => void;
}

/** Joins on submit or from a link, and opens the session when its first snapshot arrives. */
export function useJoinForm(): JoinForm {
  const { controller, store } = useRuntime();
  const { params } = useRoute<RouteProp<TabRoutes, 'Join'>>();
  const openSession = useOpenSession();
  const joinAttempt = useAppSelector(({ session }) => session.joinAttempt);
  const joinedId = useAppSelector(({ session: { snapshot } }) =>
    snapshot?.role === 'guest' ? snapshot.id : null,
  );
  const [input, setInput] = useState(params?.code ?? '');
  const [inputError, setInputError] = useState<string>();

  const startJoin = useCallback(
    (text: string) => {
      const { value: code, error } = parseCodeInput(text);
      setInput(code ?? text);
      setInputError(error);
      if (code) {
        controller.joinSession(code);
      }
    },
    [controller],
  );

  const cancelJoin = useCallback(() => {
    if (store.getState().session.joinAttempt) {
      controller.closeSession();
    }
  }, [controller, store]);

  useFocusEffect(
    useCallback(() => {
      if (params?.code) {
        startJoin(params.code);
      }
      return cancelJoin;
    }, [cancelJoin, params, startJoin]),
  );

  useFocusEffect(
    useCallback(() => {
      if (joinedId) {
        openSession(joinedId);
      }
    }, [joinedId, openSession]),
  );

  return {
    input,
    inputError,
    joinAttempt,
    changeInput(text) {
      setInput(text);
      setInputError(undefined);
      cancelJoin();
    },
    submitInput: () => startJoin(input),
  };
}
