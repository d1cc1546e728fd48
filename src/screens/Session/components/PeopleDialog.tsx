import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Participant } from '../../../../protocol/relayMessages';
import { Dialog } from '../../../components/dialogs/Dialog';
import { DisplayNameField } from '../../../components/DisplayNameField';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { Typography } from '../../../components/Typography';
import { GUEST_CONTROL_LABEL } from '../../../constants/labels';
import {
  useSessionCommands,
  useSessionSnapshot,
} from '../../../hooks/useSession';
import { canParticipantControl } from '../../../session/sharedState';
import type { SessionSnapshot } from '../../../session/snapshot';
import { isSharedHost } from '../../../text/lossWarnings';
import { getPersonName, joinDetails } from '../../../text/phrases';

function PersonRow({
  participant,
  snapshot,
}: {
  participant: Participant;
  snapshot: SessionSnapshot;
}): ReactNode {
  const { setParticipantCanControl } = useSessionCommands();
  const { participantId, role } = participant;
  const { state } = snapshot;
  const name = getPersonName(participant.displayName);
  const canControl = canParticipantControl(state, participantId);
  const guestNote = canControl ? 'Can control' : 'Watching';
  const note = joinDetails([
    role === 'host' ? 'Host' : guestNote,
    participantId === snapshot.participantId && 'You',
  ]);

  if (isSharedHost(snapshot) && role === 'guest' && !state.guestsCanControl) {
    return (
      <SwitchRow
        label={`${name} can control`}
        text={name}
        hint={note}
        value={canControl}
        onChange={value => setParticipantCanControl(participantId, value)}
      />
    );
  }
  return (
    <View accessible>
      <Typography variant="strong">{name}</Typography>
      <Typography variant="caption" tone="mutedForeground">
        {note}
      </Typography>
    </View>
  );
}

export function PeopleDialog(): ReactNode {
  const snapshot = useSessionSnapshot();
  const { setGuestsCanControl } = useSessionCommands();
  if (!snapshot) {
    return null;
  }
  const { participants, participantCount } = snapshot.room;
  const unlistedCount = participantCount - participants.length;

  return (
    <Dialog title="People" dismissLabel="Close">
      <DisplayNameField />
      {participants.length === 0 ? (
        <Typography tone="mutedForeground">Only you are here.</Typography>
      ) : (
        <RowGroup>
          {participants.map((participant, index) => (
            <PersonRow
              key={index}
              participant={participant}
              snapshot={snapshot}
            />
          ))}
          {unlistedCount > 0 && (
            <Typography tone="mutedForeground">{`and ${unlistedCount} more`}</Typography>
          )}
        </RowGroup>
      )}
      {isSharedHost(snapshot) && (
        <SwitchRow
          label={GUEST_CONTROL_LABEL}
          hint="On allows everyone. Off lets you choose people above."
          value={snapshot.state.guestsCanControl}
          onChange={setGuestsCanControl}
        />
      )}
    </Dialog>
  );
}
