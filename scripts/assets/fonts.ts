import { readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { FONT_NAMES } from '../../src/constants/fonts';
import {
  ANDROID_MAIN_DIRECTORY,
  FONTS_DIRECTORY,
  writeAsset,
} from './outputPaths';

const SOURCE_DIRECTORY = 'node_modules/inter-ui';
/** Latin, Latin-1, Latin Extended-A and common punctuation. Other scripts use the system font. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
] as const;
/** The typographic family and style, and the licence. */
const NAME_IDS = [13, 14, 16, 17];

export async function generateFonts(): Promise<void> {
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  ).join('');
  const options = {
    keepFeatures: ['kern', 'tnum', 'calt'],
    preserveNameIds: NAME_IDS,
    noHinting: true,
  };

  for (const fontName of Object.values(FONT_NAMES)) {
    const source = await readFile(`${SOURCE_DIRECTORY}/web/${fontName}.woff2`);
    await writeAsset(
      `web/fonts/${fontName}.woff2`,
      await subsetFont(source, characters, {
        ...options,
        targetFormat: 'woff2',
      }),
    );
    const trueTypeFont = await subsetFont(source, characters, {
      ...options,
      targetFormat: 'sfnt',
    });
    for (const directory of [
      FONTS_DIRECTORY,
      `${ANDROID_MAIN_DIRECTORY}/assets/fonts`,
    ]) {
      await writeAsset(`${directory}/${fontName}.ttf`, trueTypeFont);
    }
  }
  await writeAsset(
    `${FONTS_DIRECTORY}/LICENSE.txt`,
    await readFile(`${SOURCE_DIRECTORY}/LICENSE.txt`),
  );
}
