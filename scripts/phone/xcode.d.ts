/** The part of the `xcode` project-file parser that the checks call. */
declare module 'xcode' {
  interface XcodeProject {
    parseSync(): XcodeProject;
    pbxResourcesBuildPhaseObj(): { files: { value: string }[] };
    pbxBuildFileSection(): Record<string, { fileRef: string }>;
    pbxFileReferenceSection(): Record<string, { path: string }>;
  }
  export function project(path: string): XcodeProject;
}
