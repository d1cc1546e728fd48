import type { SessionSnapshot } from '../types/session';

export function createJoinLink({ linkOrigin, state }: SessionSnapshot): string {
  return `${linkOrigin}/join/${state.code}`;
}

/** A link to such an origin opens only on the computer that serves it. */
export function isLoopbackOrigin(origin: string): boolean {
  return /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])(:\d+)?$/i.test(
    origin,
  );
}
