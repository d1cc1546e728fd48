import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DeferredQrCode } from '../../../../components/DeferredQrCode';
import { IconButton } from '../../../../components/IconButton';
import { RELAY_PROBLEM_BANNERS } from '../../../../components/RelayProblemBanner';
import { useServices } from '../../../../hooks/useServices';
import { useSessionCommands } from '../../../../hooks/useSession';
import { isCodeClaimed } from '../../../../session/session';
import {
  getRelayProblem,
  type SessionSnapshot,
} from '../../../../session/snapshot';
import { createJoinLink } from '../../../../text/joinLink';
import { DisplayText } from '../DisplayText';
import { useStyles } from './FullScreenInvitation.styles';

const MIN_QR_SIZE = 80;
const QR_SIZE_UNITS = 20;
/** On a smaller screen than this, the code would crowd the timer. */
const MIN_INVITING_UNIT = 5;

export interface InvitationToggle {
  isVisible: boolean;
  /** Shares the session, then shows and hides its code. */
  button: ReactNode;
}

export function useInvitationToggle(
  { shareStatus }: SessionSnapshot,
  unit: number,
): InvitationToggle {
  const { shareSession } = useSessionCommands();
  const isPrivate = shareStatus === 'private';
  const [isVisible, setIsVisible] = useState(
    !isPrivate && unit >= MIN_INVITING_UNIT,
  );
  const showLabel = isPrivate ? 'Share' : 'Show code';
  const button = (
    <IconButton
      label={isVisible ? 'Hide code' : showLabel}
      icon={isVisible ? EyeOffIcon : QrCodeIcon}
      onPress={() => {
        shareSession();
        setIsVisible(!isVisible);
      }}
    />
  );
  return { isVisible, button };
}

export function FullScreenInvitation({
  snapshot,
  unit,
  color,
}: {
  snapshot: SessionSnapshot;
  unit: number;
  color: string;
}): ReactNode {
  const styles = useStyles();
  const { serverOrigin } = useServices();
  const qrSize = Math.round(Math.max(MIN_QR_SIZE, QR_SIZE_UNITS * unit));
  const problem = getRelayProblem(snapshot);

  return (
    <View style={[styles.invitation, { minWidth: qrSize }]}>
      {isCodeClaimed(snapshot.shareStatus) ? (
        <>
          <DeferredQrCode
            link={createJoinLink(snapshot, serverOrigin)}
            size={qrSize}
          />
          <DisplayText testID="share-code" size={qrSize * 0.2} color={color}>
            {snapshot.state.code}
          </DisplayText>
        </>
      ) : (
        <DisplayText size={3 * unit} color={color} style={{ width: qrSize }}>
          {problem ? RELAY_PROBLEM_BANNERS[problem].title : 'Getting a code…'}
        </DisplayText>
      )}
    </View>
  );
}
