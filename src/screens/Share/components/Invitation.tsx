import CopyIcon from 'lucide-react-native/icons/copy';
import MonitorIcon from 'lucide-react-native/icons/monitor';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { DeferredQrCode } from '../../../components/DeferredQrCode';
import { SharingButtons } from '../../../components/SharingButtons';
import { SwitchRow } from '../../../components/SwitchRow';
import { Typography } from '../../../components/Typography';
import {
  GUEST_CONTROL_HINT,
  GUEST_CONTROL_LABEL,
} from '../../../constants/labels';
import { useServices } from '../../../hooks/useServices';
import { useSessionCommands } from '../../../hooks/useSession';
import type { SessionSnapshot } from '../../../session/snapshot';
import { createJoinLink, isLoopbackLink } from '../../../text/joinLink';
import { useStyles } from './Invitation.styles';

const QR_SIZE = 176;

export function Invitation({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const styles = useStyles();
  const { sharing, serverOrigin } = useServices();
  const { setGuestsCanControl } = useSessionCommands();
  const { copyText, shareText } = sharing;
  const { role, state } = snapshot;
  const link = createJoinLink(snapshot, serverOrigin);
  const copyLink = {
    run: () => copyText(link),
    successMessage: 'Link copied. Paste it into a message.',
  };
  const shareLink = shareText
    ? { run: () => shareText(`Join my timer on Sametick: ${link}`) }
    : copyLink;

  return (
    <>
      <View style={styles.invitation}>
        <View style={{ width: QR_SIZE, height: QR_SIZE }}>
          <DeferredQrCode link={link} size={QR_SIZE} />
        </View>
        <View style={styles.text}>
          <Typography
            selectable
            testID="share-code"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {state.code}
          </Typography>
          <Typography
            selectable
            testID="share-link"
            variant="caption"
            tone="mutedForeground"
            style={styles.link}
          >
            {link}
          </Typography>
        </View>
      </View>
      <SharingButtons
        actions={[
          { label: 'Copy', icon: CopyIcon, variant: 'tinted', ...copyLink },
          { label: 'Share', icon: Share2Icon, ...shareLink },
        ]}
      />
      {role === 'host' && (
        <Typography
          variant="caption"
          tone="mutedForeground"
          style={styles.link}
        >
          Come back after sending it. People can join only while you keep
          Sametick open.
        </Typography>
      )}
      {isLoopbackLink(link) && (
        <Banner
          tint="warning"
          icon={MonitorIcon}
          title="This link works only on this computer"
          message="To invite other devices, open Sametick at its network address."
        />
      )}
      {role === 'host' && (
        <SwitchRow
          label={GUEST_CONTROL_LABEL}
          value={state.guestsCanControl}
          hint={GUEST_CONTROL_HINT}
          onChange={setGuestsCanControl}
        />
      )}
    </>
  );
}
