import { LRUCache } from 'lru-cache';
import type { Role } from '../../protocol/clientMessages';
import type { CodeLimiter } from '../rooms/relay';

export const MAX_UNKNOWN_CODES_PER_WINDOW = 100;
const WINDOW_MS = 5 * 60 * 1000;
const MAX_TRACKED_CODE_COUNT = 200_000;

/** A claim reveals whether a code is in use, so claims are limited as well as failed joins. */
export function createCodeLimiter(maxClaimsPerWindow: number): CodeLimiter {
  const limits: Record<Role, number> = {
    guest: MAX_UNKNOWN_CODES_PER_WINDOW,
    host: maxClaimsPerWindow,
  };
  const probedCodes = new LRUCache<string, string[]>({
    maxSize: MAX_TRACKED_CODE_COUNT,
    sizeCalculation: codes => codes.length,
    ttl: WINDOW_MS,
    ttlAutopurge: true,
    noUpdateTTL: true,
  });

  return {
    isBlocked(address, role, code) {
      const codes = probedCodes.get(`${role} ${address}`) ?? [];
      return codes.length >= limits[role] && !codes.includes(code);
    },
    recordProbe(address, role, code) {
      const key = `${role} ${address}`;
      const codes = probedCodes.get(key) ?? [];
      if (!codes.includes(code)) {
        probedCodes.set(key, [...codes, code]);
      }
    },
  };
}
