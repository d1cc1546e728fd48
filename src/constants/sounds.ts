import type { CueKind } from '../timer/cues';

/** Lower case with underscores, as Android's `res/raw` requires. */
export function getSoundFileName(kind: CueKind): string {
  return `cue_${kind}.wav`;
}
