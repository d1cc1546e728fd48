import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Role } from '../../../protocol/clientMessages';
import { useSessionSwitch } from '../../components/dialogs/useSessionSwitch';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useServices } from '../../hooks/useServices';
import {
  useJoinProgress,
  useSessionCommands,
  useSessionSnapshot,
} from '../../hooks/useSession';
import { useStoredSessions } from '../../hooks/useStoredSessions';
import { parseCodeInput } from '../../input/codeInput';
import type { TabRoutes } from '../../navigation/routes';
import type { JoinStatus } from '../../session/snapshot';

interface JoinForm {
  input: string;
  inputError: string | undefined;
  joinStatus: JoinStatus | null;
  changeInput: (input: string) => void;
  submitInput: () => void;
  /** Opens what this device kept of the session, without waiting for the host. */
  resumeStoredCopy?: () => void;
}

/** Joins on submit or from a link, and opens the session when its first snapshot arrives. */
export function useJoinForm(): JoinForm {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Join'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Join'>>();
  const { joinSession, cancelJoin } = useSessionCommands();
  const { joinStatus, isHostAbsent } = useJoinProgress();
  const { scheduler } = useServices();
  const snapshot = useSessionSnapshot();
  const storedSessions = useStoredSessions();
  const openSession = useOpenSession();
  const switchSession = useSessionSwitch();
  const isFocused = useIsFocused();
  const [input, setInput] = useState(params?.code ?? '');
  const [inputError, setInputError] = useState<string>();
  const [requestedCode, setRequestedCode] = useState<string>();
  const activeCode =
    snapshot?.access === 'inactive' ? undefined : snapshot?.state.code;

  function startJoin(text: string): void {
    const { value: code, error } = parseCodeInput(text);
    setInput(code ?? text);
    setInputError(error);
    setRequestedCode(code);
    if (code && code !== activeCode) {
      switchSession('Join', () => joinSession(code));
    }
  }

  const stopJoin = useCallback(() => {
    cancelJoin();
    setRequestedCode(undefined);
    navigation.setParams({ code: undefined });
  }, [cancelJoin, navigation]);
  useEffect(
    () => navigation.addListener('blur', stopJoin),
    [navigation, stopJoin],
  );
  useEffect(() => () => cancelJoin(), [cancelJoin]);

  const followLink = useEffectEvent(startJoin);
  useEffect(() => {
    if (isFocused && params?.code) {
      followLink(params.code);
    }
  }, [isFocused, params]);

  const findStoredId = (role: Role): string | undefined =>
    storedSessions.find(
      record => record.role === role && record.state.code === requestedCode,
    )?.id;
  const joinedId =
    requestedCode && requestedCode === activeCode ? snapshot?.id : undefined;
  // If the absent host is this device, its own link resumes the session.
  const sessionId =
    joinedId ?? (isHostAbsent ? findStoredId('host') : undefined);
  useEffect(() => {
    if (!sessionId) {
      return undefined;
    }
    // The link leaves the browser's history first, so that Back does not follow it again.
    navigation.setParams({ code: undefined });
    return scheduler.setTimer(() => openSession(sessionId), 0);
  }, [navigation, openSession, scheduler, sessionId]);

  const storedCopyId = isHostAbsent ? findStoredId('guest') : undefined;
  return {
    input,
    inputError,
    joinStatus,
    changeInput(text) {
      setInput(text);
      setInputError(undefined);
      stopJoin();
    },
    submitInput: () => startJoin(input),
    resumeStoredCopy: storedCopyId
      ? () => openSession(storedCopyId)
      : undefined,
  };
}
