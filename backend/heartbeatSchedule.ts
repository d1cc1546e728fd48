import { HEARTBEAT_INTERVAL_MS } from '../protocol/limits';
import { SocketConnection } from './socketConnection';

const GROUP_COUNT = 40;

/** Checks each connection once per heartbeat interval, in small groups so that no tick delays a ping. */
export class HeartbeatSchedule {
  /** In the order in which they are due. */
  private readonly groups = Array.from(
    { length: GROUP_COUNT },
    () => new Set<SocketConnection>(),
  );
  private readonly timer = setInterval(
    () => this.checkNextGroup(),
    HEARTBEAT_INTERVAL_MS / GROUP_COUNT,
  ).unref();

  addConnection(connection: SocketConnection): void {
    this.groups.at(-1)?.add(connection);
  }

  removeConnection(connection: SocketConnection): void {
    this.groups.forEach(group => group.delete(connection));
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private checkNextGroup(): void {
    const group = this.groups.shift() ?? new Set();
    this.groups.push(group);
    group.forEach(connection => connection.checkLiveness());
  }
}
