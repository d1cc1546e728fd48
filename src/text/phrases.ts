/** The parts from which text for users is put together. */
import type { TimerMode } from '../../protocol/timerSetup';
import { MODE_LABELS } from '../constants/labels';
import { formatRemaining } from '../timer/durationFormat';

const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08FF\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Keeps a user's right-to-left text from reordering the words around it. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins the parts that are present with middle dots. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.flatMap(part => (part ? isolateText(part) : [])).join(' · ');
}

/** Whole seconds or minutes as "45 s" or "25 min"; anything else as a clock time. */
export function formatShortDuration(durationMs: number): string {
  if (durationMs < 60_000) {
    return `${durationMs / 1000}\u00A0s`;
  }
  const isWholeMinutes = durationMs % 60_000 === 0 && durationMs < 100 * 60_000;
  return isWholeMinutes
    ? `${durationMs / 60_000}\u00A0min`
    : formatRemaining(durationMs);
}

export function getTitle(title: string | null, mode: TimerMode): string {
  return title ?? MODE_LABELS[mode];
}

/** A name is empty if its owner sent none, or if the session had no room for it. */
export function getPersonName(displayName: string): string {
  return displayName || 'Guest';
}
