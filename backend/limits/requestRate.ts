/** Limits what one socket can make the host upload. A request past its limit is dropped, and clients ask again. */

const REQUEST_LIMITS = {
  stateRefillMs: { burstSize: 4, intervalMs: 10_000 },
  pongRefillMs: { burstSize: 200, intervalMs: 100 },
};

/** For each kind of reply, the relay time at which the whole burst is available again. */
export type RequestAllowance = {
  [Key in keyof typeof REQUEST_LIMITS]?: number;
};

/** Returns false, and charges nothing, when the allowance is used up. */
export function tryChargeRequest(
  allowance: RequestAllowance,
  key: keyof RequestAllowance,
  nowMs: number,
): boolean {
  const { burstSize, intervalMs } = REQUEST_LIMITS[key];
  const refillMs = Math.max(allowance[key] ?? nowMs, nowMs) + intervalMs;
  if (refillMs - nowMs > burstSize * intervalMs) {
    return false;
  }
  allowance[key] = refillMs;
  return true;
}
