import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_IMAGES_DIRECTORY,
  writeAsset,
} from './outputPaths';

const BACKGROUND_COLOR = '#2563EB';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** In a canvas of 100 by 100. A null radius leaves the background transparent. */
interface IconShape {
  markSize: number;
  cornerRadius: number | null;
}

const SQUARE: IconShape = { markSize: 66, cornerRadius: 0 };
const ROUNDED: IconShape = { markSize: 72, cornerRadius: 22 };
/** Android masks an adaptive icon down to the middle 61%. */
const ADAPTIVE_FOREGROUND: IconShape = { markSize: 46, cornerRadius: null };
const MARK_ONLY: IconShape = { markSize: 100, cornerRadius: null };

async function writeIcon(
  path: string,
  pixelSize: number,
  { markSize, cornerRadius }: IconShape,
): Promise<void> {
  const inset = (100 - markSize) / 2;
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
  const mark = `<svg x="${inset}" y="${inset}" width="${markSize}" height="${markSize}">${readFileSync('src/assets/icon.svg', 'utf8')}</svg>`;
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixelSize}" height="${pixelSize}">${background}${mark}</svg>`,
    ),
  );
  // The App Store rejects an icon with an alpha channel.
  await writeAsset(
    path,
    await (cornerRadius === 0 ? image.removeAlpha() : image).png().toBuffer(),
  );
}

export async function generateIcons(): Promise<void> {
  await writeIcon('web/public/icons/icon-192.png', 192, ROUNDED);
  await writeIcon('web/public/icons/icon-512.png', 512, ROUNDED);
  await writeIcon('web/public/icons/icon-maskable-512.png', 512, SQUARE);
  await writeIcon(
    `${IOS_IMAGES_DIRECTORY}/AppIcon.appiconset/icon-1024.png`,
    1024,
    SQUARE,
  );
  await writeIcon(
    `${IOS_IMAGES_DIRECTORY}/LaunchMark.imageset/mark-360.png`,
    360,
    MARK_ONLY,
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_MAIN_DIRECTORY}/res/mipmap-${density}`;
    await writeIcon(`${directory}/ic_launcher.png`, 48 * scale, ROUNDED);
    await writeIcon(
      `${directory}/ic_launcher_foreground.png`,
      108 * scale,
      ADAPTIVE_FOREGROUND,
    );
  }
}
