import { Simulation } from '../support/simulation';

/** Returns a host and a synced guest, at the instant that the host taps Start. */
export async function startPair(setup, simulationOptions = {}) {
  const simulation = new Simulation(simulationOptions);
  const host = await simulation.createHost(setup);
  const guest = await simulation.createGuest(host);
  await simulation.advanceTime(10_000);
  host.tapControl('start');
  return { simulation, host, guest };
}
