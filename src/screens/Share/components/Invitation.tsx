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
import { GUEST_CONTROL_LABEL } from '../../../constants/labels';
import { useRuntime } from '../../../hooks/useRuntime';
import type { SessionSnapshot } from '../../../types/session';
import { createJoinLink, isLoopbackOrigin } from '../../../text/joinLink';
import { useStyles } from './Invitation.styles';

const QR_SIZE = 176;

export function Invitation({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactNode {
  const styles = useStyles();
  const { controller, services } = useRuntime();
  const { copyText, shareText } = services.sharing;
  const { role, state, linkOrigin } = snapshot;
  const link = createJoinLink(snapshot);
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
      {isLoopbackOrigin(linkOrigin) && (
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
          onChange={value => controller.setGuestsCanControl(value)}
        />
      )}
    </>
  );
}
