import { createContext, type RefObject } from 'react';
import { View } from 'react-native';

/** True while the buttons below ignore taps because they have only just appeared. */
export const TapGuardContext = createContext(false);

/** A button that acts at touch-down. */
export interface TouchTarget {
  viewRef: RefObject<View | null>;
  handleTouch(inputTimestampMs: number): void;
}

export const TouchTargetsContext = createContext<Set<TouchTarget> | null>(null);
