import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Card } from './Card';
import { useStyles } from './Dialog.styles';
import { PillButton, type PillButtonProps } from './PillButton';
import { Typography } from './Typography';

interface DialogProps extends PropsWithChildren {
  title: string;
  dismissLabel?: string;
  onDismiss: () => void;
  confirmButton?: PillButtonProps;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  dismissLabel = 'Cancel',
  onDismiss,
  confirmButton,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card style={styles.dialog}>
            <Typography variant="heading" role="heading">
              {title}
            </Typography>
            {children}
            <View style={styles.actions}>
              <PillButton
                label={dismissLabel}
                variant="outline"
                onPress={onDismiss}
                style={styles.action}
              />
              {confirmButton && (
                <PillButton {...confirmButton} style={styles.action} />
              )}
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
