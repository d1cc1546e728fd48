import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { useSessionSwitch } from '../../../components/dialogs/useSessionSwitch';
import { ModeCard } from '../../../components/ModeCard';
import { PillButton } from '../../../components/PillButton';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenSession } from '../../../hooks/useOpenSession';
import { useServices } from '../../../hooks/useServices';
import { useSessionCommands } from '../../../hooks/useSession';
import { useStoredSessions } from '../../../hooks/useStoredSessions';
import { useTickingElapsedMs } from '../../../hooks/useTickingElapsedMs';
import { listLapEntries } from '../../../session/lapEntries';
import { isCounted } from '../../../session/lapTable';
import { isCodeClaimed } from '../../../session/session';
import {
  getRecordHostMs,
  isRecordExpired,
  type SessionRecord,
} from '../../../session/sessionRecord';
import { describeProgress, describeSetup } from '../../../text/descriptions';
import { getDiscardWarning } from '../../../text/lossWarnings';
import { formatCount, joinDetails } from '../../../text/phrases';
import { getElapsedMs } from '../../../timer/elapsed';
import { getRunPlan, getTiming } from '../../../timer/run';
import { HomeSection } from './HomeSection';

function OpenSessionCard({ record }: { record: SessionRecord }): ReactNode {
  const { timeSource, appWindow } = useServices();
  const { discardSession } = useSessionCommands();
  const { openDialog } = useDialogs();
  const openSession = useOpenSession();
  const switchSession = useSessionSwitch();
  const { id, state, shareStatus } = record;
  const { run } = state;
  const timing = getTiming(run);
  const elapsedMs = useTickingElapsedMs(
    useIsFocused() && timing.status === 'running',
    () =>
      getElapsedMs(timing, getRecordHostMs(record, timeSource.readWallMs())),
  );
  const lapCount = listLapEntries(run, record.outbox).filter(isCounted).length;
  const details = joinDetails([
    lapCount > 0 && formatCount(lapCount, 'lap'),
    isCodeClaimed(shareStatus) ? `Code ${state.code}` : 'Not shared',
  ]);
  const resumeSession = (): void =>
    switchSession('Resume', () => openSession(id));

  async function askToDiscard(): Promise<void> {
    const isOpenElsewhere =
      (await appWindow?.isSessionOpenElsewhere(id)) ?? false;
    openDialog(
      <ConfirmDialog
        title="Discard this session?"
        message={getDiscardWarning(record, isOpenElsewhere)}
        choices={[{ label: 'Discard', onChoose: () => discardSession(id) }]}
      />,
    );
  }

  return (
    <ModeCard
      mode={run.setup.mode}
      title={state.title ?? describeSetup(run.setup)}
      subtitle={`${describeProgress(getRunPlan(run), timing, elapsedMs)}\n${details}`}
      onPress={resumeSession}
    >
      <PillButton label="Discard" variant="outline" onPress={askToDiscard} />
      <PillButton label="Resume" onPress={resumeSession} />
    </ModeCard>
  );
}

export function OpenSessionList(): ReactNode {
  const { timeSource } = useServices();
  const { discardSession } = useSessionCommands();
  const records = useStoredSessions();
  const expiredId = records.find(record =>
    isRecordExpired(record, timeSource.readWallMs()),
  )?.id;
  useEffect(() => {
    if (expiredId) {
      void discardSession(expiredId);
    }
  }, [discardSession, expiredId]);

  return (
    records.length > 0 && (
      <HomeSection title="Still open">
        {records.map(record => (
          <OpenSessionCard key={record.id} record={record} />
        ))}
      </HomeSection>
    )
  );
}
