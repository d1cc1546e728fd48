import { randomUUID } from 'node:crypto';
import { WebSocket, type ClientOptions } from 'ws';
import type { TimerSetup } from '../../protocol/timerSetup';
import { Hub } from './hub';
import { NETWORK_PROFILES } from './networkProfiles';
import { waitUntil } from './processes';
import { realTime } from './realTime';
import { SimulatedDevice } from './simulatedDevice';
import { SimulatedPlatform } from './simulatedPlatform';

/** Runs the app's session layer in real time, over real sockets to `origin`. */
export class SocketDeviceGroup {
  private readonly devices: SimulatedDevice[] = [];

  constructor(
    private readonly origin: string,
    private readonly socketOptions?: ClientOptions,
  ) {}

  async createHost(
    setup: TimerSetup,
    guestsCanControl: boolean = true,
  ): Promise<SimulatedDevice> {
    const host = this.createDevice();
    host.commands.hostSession({ ...setup, title: null, guestsCanControl });
    host.commands.shareSession();
    await waitUntil(() => host.snapshot.shareStatus === 'shared');
    return host;
  }

  async createGuest(code: string): Promise<SimulatedDevice> {
    const guest = this.createDevice();
    guest.commands.joinSession(code);
    await waitUntil(() => guest.hasSnapshot);
    return guest;
  }

  closeDevices(): void {
    this.devices.forEach(device => device.closeApp());
  }

  private createDevice(): SimulatedDevice {
    const clockParameters = {
      wallOriginMs: Date.now() + Math.random() * 1e7,
      rateError: 0,
    };
    const platform = new SimulatedPlatform(
      new Hub(realTime, Math.random),
      NETWORK_PROFILES.lan,
      clockParameters,
    );
    platform.services.openSocket = (code, handlers) => {
      const socket = new WebSocket(
        `${this.origin}/relay?code=${code}`,
        this.socketOptions,
      );
      // Every error is followed by `close`.
      socket.on('error', () => {});
      socket.on('open', handlers.onOpen).on('close', handlers.onClose);
      socket.on('message', frame => handlers.onFrame(frame.toString()));
      return {
        send: frame => socket.send(frame),
        close: () =>
          socket
            .removeAllListeners('message')
            .removeAllListeners('close')
            .terminate(),
      };
    };
    const device = new SimulatedDevice(platform, randomUUID());
    this.devices.push(device);
    return device;
  }
}
