function padTwoDigits(value: number): string {
  'worklet';
  return String(value).padStart(2, '0');
}

function formatWholeSeconds(totalSeconds: number): string {
  'worklet';
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** `MM:SS.cc` or `H:MM:SS.cc`, truncated. */
export function formatElapsed(elapsedMs: number): string {
  'worklet';
  const hundredths = padTwoDigits(Math.floor(elapsedMs / 10) % 100);
  return `${formatWholeSeconds(Math.floor(elapsedMs / 1000))}.${hundredths}`;
}

/** `MM:SS` or `H:MM:SS`, rounded up so that zero appears only at the end. */
export function formatRemaining(remainingMs: number): string {
  'worklet';
  return formatWholeSeconds(Math.ceil(remainingMs / 1000));
}

export function truncateToHundredths(durationMs: number): number {
  'worklet';
  return Math.floor(durationMs / 10) * 10;
}
