import { WaveFile } from 'wavefile';
import { getSoundFileName } from '../../src/constants/sounds';
import { CUE_KINDS, type CueKind } from '../../src/timer/cues';
import {
  ANDROID_MAIN_DIRECTORY,
  SOUNDS_DIRECTORY,
  writeAsset,
} from './outputPaths';

const SAMPLE_RATE = 22_050;
const ATTACK_SECONDS = 0.003;
const RELEASE_SECONDS = 0.04;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

type Note = [frequencyHz: number, durationSeconds: number];

/** Pitched where phone speakers are loudest. Work is one high note, rest falls and the finish climbs. */
const MELODIES: Record<CueKind, Note[]> = {
  work: [[1568, 0.5]],
  rest: [
    [988, 0.2],
    [659, 0.35],
  ],
  break: [
    [1319, 0.18],
    [1047, 0.18],
    [784, 0.18],
    [523, 0.5],
  ],
  finish: [
    [784, 0.16],
    [988, 0.16],
    [1175, 0.16],
    [1568, 0.6],
  ],
  warning: [[784, 0.11]],
  halfway: [
    [1175, 0.1],
    [1175, 0.1],
  ],
  closing: [
    [2093, 0.08],
    [2093, 0.08],
    [2093, 0.08],
  ],
};

function synthesizeNote([frequencyHz, durationSeconds]: Note): number[] {
  return Array.from(
    { length: Math.round(durationSeconds * SAMPLE_RATE) },
    (_, index) => {
      const seconds = index / SAMPLE_RATE;
      const envelope = Math.min(
        1,
        seconds / ATTACK_SECONDS,
        (durationSeconds - seconds) / RELEASE_SECONDS,
      );
      const angle = 2 * Math.PI * frequencyHz * seconds;
      // The third harmonic makes the note audible over music.
      return Math.round(
        PEAK_AMPLITUDE * envelope * (Math.sin(angle) + Math.sin(3 * angle) / 4),
      );
    },
  );
}

export async function generateSounds(): Promise<void> {
  for (const kind of CUE_KINDS) {
    const wave = new WaveFile();
    wave.fromScratch(
      1,
      SAMPLE_RATE,
      '16',
      MELODIES[kind].flatMap(synthesizeNote),
    );
    for (const directory of [
      SOUNDS_DIRECTORY,
      `${ANDROID_MAIN_DIRECTORY}/res/raw`,
    ]) {
      await writeAsset(
        `${directory}/${getSoundFileName(kind)}`,
        wave.toBuffer(),
      );
    }
  }
}
