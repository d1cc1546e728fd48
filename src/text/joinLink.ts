import type { SessionSnapshot } from '../session/snapshot';

export function createJoinLink(
  { room, state }: SessionSnapshot,
  serverOrigin: string,
): string {
  return `${room.publicUrl ?? serverOrigin}/join/${state.code}`;
}

/** Such a link opens only on the computer that serves it. */
export function isLoopbackLink(link: string): boolean {
  return /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])(:\d+)?\//i.test(
    link,
  );
}
