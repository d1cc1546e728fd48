import type { AckMessage } from '../../../../protocol/clientMessages';
import type { RelayMessageOf } from '../../../../protocol/relayMessages';
import type { Run } from '../../../timer/run';
import { applyControl } from '../../../timer/transitions';

export interface GuestControlResult extends Pick<
  AckMessage,
  'result' | 'reason'
> {
  run: Run;
}

/** Checks the event id, then the permission, then the version, and applies what passes. */
export function applyGuestControl(
  run: Run,
  appliedEventIds: readonly string[],
  { event, displayName }: RelayMessageOf<'control'>,
  hostNowMs: number,
): GuestControlResult {
  if (event.eventId !== undefined && appliedEventIds.includes(event.eventId)) {
    return { run, result: 'applied' };
  }
  if (!run.state.guestsCanControl || event.type === 'config') {
    return { run, result: 'refused', reason: 'not-allowed' };
  }
  if (event.baseVersion < run.state.version) {
    return { run, result: 'stale' };
  }
  const { run: nextRun, refusal } = applyControl(
    run,
    event,
    displayName,
    hostNowMs,
  );
  return {
    run: nextRun,
    result: refusal ? 'refused' : 'applied',
    reason: refusal,
  };
}
