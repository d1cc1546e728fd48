import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDialogs } from '../../hooks/useDialogs';
import { Card } from '../Card';
import { PillButton, type PillButtonProps } from '../PillButton';
import { Typography } from '../Typography';
import { useStyles } from './Dialog.styles';
import { DialogLayer } from './DialogLayer';

interface DialogProps extends PropsWithChildren {
  title: string;
  dismissLabel?: string;
  /** Shown after the dismiss button. */
  buttons?: PillButtonProps[];
}

/** The frame of every dialog. Open one with `useDialogs`. */
export function Dialog({
  title,
  dismissLabel = 'Cancel',
  buttons = [],
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { closeDialog } = useDialogs();
  return (
    <DialogLayer title={title} onDismiss={closeDialog}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {/* It takes a browser's focus, which would otherwise open the keyboard for the first text box. */}
            <Card tabIndex={-1} style={styles.dialog}>
              <Typography variant="heading" role="heading">
                {title}
              </Typography>
              {children}
              <View style={styles.actions}>
                <PillButton
                  label={dismissLabel}
                  variant="outline"
                  onPress={closeDialog}
                  style={styles.action}
                />
                {buttons.map(button => (
                  <PillButton
                    key={button.label}
                    {...button}
                    style={styles.action}
                  />
                ))}
              </View>
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </DialogLayer>
  );
}
