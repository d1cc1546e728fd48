import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackKey } from '../../hooks/useBackKey';

interface DialogLayerProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
}

/**
 * Covers the app. Phones get a plain view, because iOS refuses a `Modal` while another
 * presentation is under way, and freezes if one closes beneath the system's share sheet.
 */
export function DialogLayer({
  title,
  onDismiss,
  children,
}: DialogLayerProps): ReactNode {
  useBackKey(onDismiss);
  useAnnouncement(title);
  return Platform.OS === 'web' ? (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  ) : (
    <View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
