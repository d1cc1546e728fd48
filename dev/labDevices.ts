import { createBrowserSound } from '../src/services/web/browserSound';
import type { Services } from '../src/types/services';
import { Hub } from '../test/support/hub';
import { realTime } from '../test/support/realTime';
import { SimulatedPlatform } from '../test/support/simulatedPlatform';
import { createStandInServices } from '../test/support/standInServices';

export interface LabDevice {
  name: string;
  platform: SimulatedPlatform;
  services: Services;
}

/** Three simulated devices on one in-process hub, in real time. */
export function createLabDevices(): LabDevice[] {
  const hub = new Hub(realTime, Math.random);
  const sound = createBrowserSound();
  return ['Host', 'Guest 1', 'Guest 2'].map(name => {
    const platform = new SimulatedPlatform(
      hub,
      { baseMs: 0, meanJitterMs: 0 },
      { wallOriginMs: performance.timeOrigin, rateError: 0 },
    );
    return {
      name,
      platform,
      services: { ...createStandInServices(platform), sound },
    };
  });
}
