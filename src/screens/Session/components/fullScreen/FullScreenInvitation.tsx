import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share2Icon from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DeferredQrCode } from '../../../../components/DeferredQrCode';
import { IconButton } from '../../../../components/IconButton';
import { PillButton } from '../../../../components/PillButton';
import { useRuntime } from '../../../../hooks/useRuntime';
import type { SessionSnapshot } from '../../../../types/session';
import { createJoinLink } from '../../../../text/joinLink';
import { DisplayText } from '../DisplayText';
import { FadingView } from './FadingView';
import { useStyles } from './FullScreenInvitation.styles';

interface FullScreenInvitationProps {
  snapshot: SessionSnapshot;
  unit: number;
  color: string;
  areControlsVisible: boolean;
}

const MIN_QR_SIZE = 80;

export function FullScreenInvitation({
  snapshot,
  unit,
  color,
  areControlsVisible,
}: FullScreenInvitationProps): ReactNode {
  const styles = useStyles();
  const { controller } = useRuntime();
  const [isHidden, setIsHidden] = useState(false);
  const { state, shareStatus, connection } = snapshot;
  const qrSize = Math.round(Math.max(MIN_QR_SIZE, 20 * unit));

  if (shareStatus === 'private') {
    return (
      <PillButton
        label="Share"
        icon={Share2Icon}
        variant="outline"
        onPress={() => controller.shareSession()}
      />
    );
  }
  if (shareStatus === 'claiming') {
    return (
      <DisplayText size={4 * unit} color={color}>
        {connection === 'live' ? 'Getting a code…' : 'No connection'}
      </DisplayText>
    );
  }
  return (
    <View style={styles.row}>
      <FadingView isVisible={areControlsVisible}>
        <IconButton
          label={isHidden ? 'Show code' : 'Hide code'}
          icon={isHidden ? QrCodeIcon : EyeOffIcon}
          onPress={() => setIsHidden(!isHidden)}
        />
      </FadingView>
      {!isHidden && (
        <View style={styles.invitation}>
          <DeferredQrCode link={createJoinLink(snapshot)} size={qrSize} />
          <DisplayText testID="share-code" size={qrSize * 0.2} color={color}>
            {state.code}
          </DisplayText>
        </View>
      )}
    </View>
  );
}
