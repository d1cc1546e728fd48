import { NETWORK_PROFILES } from './networkProfiles';
import { STOPWATCH } from './setups';
import { Simulation } from './simulation';

export const DISRUPTIONS = [
  'joining',
  'a host reload',
  'a relay restart',
] as const;
export type Disruption = (typeof DISRUPTIONS)[number];

/** A cellular guest taps Lap within 4 s of `disruption`. Returns the error of the host's copy 15 s later. */
export async function measureStoredLapErrorMs(
  disruption: Disruption,
  seed: number,
): Promise<number> {
  const simulation = new Simulation({
    seed,
    profile: NETWORK_PROFILES.cellular,
  });
  const host = await simulation.createHost(STOPWATCH);
  host.tapControl('start');
  const guest = await simulation.createGuest(host);
  if (disruption !== 'joining') {
    await simulation.advanceTime(10_000 + 50_000 * simulation.random());
  }
  if (disruption === 'a host reload') {
    await host.reloadApp();
  } else if (disruption === 'a relay restart') {
    simulation.hub.restartRelay();
  }
  await simulation.advanceTime(4000 * simulation.random());

  const expectedTotalMs = host.getElapsedMs();
  guest.tapControl('lap');
  await simulation.advanceTime(15_000);
  return Math.abs((host.state.laps[0]?.totalMs ?? Infinity) - expectedTotalMs);
}
