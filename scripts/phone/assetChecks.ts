import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { project as openProject } from 'xcode';
import { FONT_NAMES } from '../../src/constants/fonts';
import { getSoundFileName } from '../../src/constants/sounds';
import { CUE_KINDS } from '../../src/timer/cues';
import {
  ANDROID_MAIN_DIRECTORY,
  FONTS_DIRECTORY,
  IOS_INFO_PLIST_PATH,
  SOUNDS_DIRECTORY,
} from '../assets/outputPaths';

function listIosResourcePaths(): string[] {
  const project = openProject(
    'ios/Sametick.xcodeproj/project.pbxproj',
  ).parseSync();
  return project.pbxResourcesBuildPhaseObj().files.map(({ value }) => {
    const fileReference =
      project.pbxFileReferenceSection()[
        project.pbxBuildFileSection()[value]?.fileRef ?? ''
      ];
    assert.ok(fileReference, `Build file ${value} has no file reference`);
    return join('ios', fileReference.path.replaceAll('"', ''));
  });
}

export function checkAssets(): void {
  const iosResourcePaths = listIosResourcePaths();
  function checkAsset(
    sourceDirectory: string,
    androidDirectory: string,
    fileName: string,
  ): void {
    const sourcePath = join(sourceDirectory, fileName);
    const androidCopy = readFileSync(
      join(ANDROID_MAIN_DIRECTORY, androidDirectory, fileName),
    );
    assert.ok(
      androidCopy.equals(readFileSync(sourcePath)),
      `Android's copy of ${fileName} is out of date`,
    );
    assert.ok(
      iosResourcePaths.includes(sourcePath),
      `${fileName} is not among the iOS resources`,
    );
  }

  for (const kind of CUE_KINDS) {
    checkAsset(SOUNDS_DIRECTORY, 'res/raw', getSoundFileName(kind));
  }
  for (const fontName of Object.values(FONT_NAMES)) {
    checkAsset(FONTS_DIRECTORY, 'assets/fonts', `${fontName}.ttf`);
    assert.ok(
      readFileSync(IOS_INFO_PLIST_PATH, 'utf8').includes(
        `<string>${fontName}.ttf</string>`,
      ),
      `${fontName} is not in UIAppFonts`,
    );
  }
}
