import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-qr-code';
import { QR_COLORS } from '../constants/theme';
import { useStyles } from './QrCode.styles';

export function QrCode({
  link,
  size,
}: {
  link: string;
  size: number;
}): ReactNode {
  const styles = useStyles();
  // Scanners need a blank margin of about four modules.
  const margin = Math.round(size * 0.1);
  return (
    <View
      role="img"
      aria-label="QR code of the link"
      style={[styles.frame, { padding: margin }]}
    >
      <QRCode
        value={link}
        size={size - 2 * margin}
        bgColor={QR_COLORS.fill}
        fgColor={QR_COLORS.foreground}
      />
    </View>
  );
}
