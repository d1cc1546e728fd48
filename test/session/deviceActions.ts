/** Taps one lap a second, beginning a second from now. */
export async function tapLaps(simulation, device, lapCount) {
  for (let lapIndex = 0; lapIndex < lapCount; lapIndex++) {
    await simulation.advanceTime(1000);
    device.tapControl('lap');
  }
}

/** Waits out the longest backoff and the first clock burst. */
export async function reconnectDevice(simulation, device) {
  device.platform.link.isOnline = true;
  await simulation.advanceTime(6000);
}

/** The totals of the listed laps that count, to the nearest second. */
export function listLapSeconds(device) {
  return device.snapshot.laps
    .filter(lap => !lap.isStruck)
    .map(lap => Math.round(lap.totalMs / 1000));
}
