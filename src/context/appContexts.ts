/** What an entry point and the app's root hand down to every screen. */
import {
  createContext,
  useContext,
  type Context,
  type ReactElement,
} from 'react';
import { LIGHT_PALETTE } from '../constants/theme';
import type { RecordStores } from '../services/storage/recordStores';
import type { Services } from '../types/services';

export const ServicesContext = createContext<Services | null>(null);
export const RecordsContext = createContext<RecordStores | null>(null);
export const PaletteContext = createContext(LIGHT_PALETTE);

export interface Dialogs {
  /** Replaces any open dialog. `dialog` keeps the props that it was opened with. */
  openDialog(dialog: ReactElement): void;
  closeDialog(): void;
}
export const DialogsContext = createContext<Dialogs | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'useRequiredContext was called outside the provider of its context',
    );
  }
  return value;
}
