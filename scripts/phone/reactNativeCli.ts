import { execFileSync } from 'node:child_process';

export const CHECK_SERVER_URL = 'https://timer.example.com';
export const PHONE_PLATFORMS = ['android', 'ios'] as const;

/** Returns standard output. Throws with the command's output when it fails. */
export function runReactNative(
  cliArguments: string[],
  serverUrl: string = CHECK_SERVER_URL,
): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    env: { ...process.env, SAMETICK_SERVER_URL: serverUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
