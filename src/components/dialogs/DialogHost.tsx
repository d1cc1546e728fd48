import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogsContext, type Dialogs } from '../../context/appContexts';
import { TapGuard } from '../TapGuard';

/** The one place that presents dialogs. A dialog stays open whatever happens to the screen that opened it. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const [{ dialog, openCount }, setPresentation] = useState<{
    dialog: ReactElement | null;
    openCount: number;
  }>({
    dialog: null,
    openCount: 0,
  });
  const [dialogs] = useState<Dialogs>({
    openDialog: nextDialog =>
      setPresentation(current => ({
        dialog: nextDialog,
        openCount: current.openCount + 1,
      })),
    closeDialog: () =>
      setPresentation(current =>
        current.dialog ? { ...current, dialog: null } : current,
      ),
  });
  return (
    <DialogsContext value={dialogs}>
      <View
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
      {dialog && <TapGuard key={openCount}>{dialog}</TapGuard>}
    </DialogsContext>
  );
}
