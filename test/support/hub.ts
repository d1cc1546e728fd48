import { Relay } from '../../backend/rooms/relay';
import { HubLink } from './hubLink';
import type { NetworkProfile } from './networkProfiles';
import { drawSymmetric, type Random } from './seededRandom';
import type { Timeline } from './virtualTime';

/** Connects simulated devices to the relay's real room logic, in process. */
export class Hub {
  relay: Relay;
  private readonly links: HubLink[] = [];
  private readonly knownSecrets: string[] = [];
  private startCount = 0;

  constructor(
    readonly timeline: Timeline,
    readonly random: Random,
  ) {
    this.relay = this.createRelay();
  }

  createLink(profile: NetworkProfile): HubLink {
    const link = new HubLink(this, profile);
    this.links.push(link);
    return link;
  }

  restartRelay(): void {
    this.links.forEach(link => link.disconnect());
    this.relay = this.createRelay();
  }

  private createRelay(): Relay {
    const { timeline, random, knownSecrets } = this;
    const originMs = random() * 1e9;
    const clockRate = 1 + drawSymmetric(random, 50e-6);
    this.startCount += 1;
    return new Relay(
      {
        relayId: `relay-${this.startCount}`,
        getNowMs: () => originMs + timeline.getNowMs() * clockRate,
        setTimer: (callback, delayMs) => timeline.setTimer(callback, delayMs),
        encodeBroadcast: text => text,
        hashSecret(secret) {
          if (!knownSecrets.includes(secret)) {
            knownSecrets.push(secret);
          }
          return `tag-${knownSecrets.indexOf(secret)}`;
        },
      },
      { isBlocked: () => false, recordProbe: () => {} },
    );
  }
}
