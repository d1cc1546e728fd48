import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const IOS_INFO_PLIST_PATH = 'ios/Sametick/Info.plist';
export const IOS_IMAGES_DIRECTORY = 'ios/Sametick/Images.xcassets';
/** Xcode references the fonts and sounds in these two directories. Android needs its own copies. */
export const FONTS_DIRECTORY = 'src/assets/fonts';
export const SOUNDS_DIRECTORY = 'src/assets/sounds';

export async function writeAsset(
  path: string,
  content: Uint8Array | string,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
