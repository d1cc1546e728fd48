/** Counts the open sockets of each address. */
export class SocketCounter {
  private readonly countsByAddress = new Map<string, number>();

  constructor(private readonly maxSocketsPerAddress: number) {}

  /** Returns false, and counts nothing, when `address` is at its limit. */
  tryAddSocket(address: string): boolean {
    const socketCount = this.countsByAddress.get(address) ?? 0;
    if (socketCount >= this.maxSocketsPerAddress) {
      return false;
    }
    this.countsByAddress.set(address, socketCount + 1);
    return true;
  }

  removeSocket(address: string): void {
    const socketCount = this.countsByAddress.get(address) ?? 0;
    if (socketCount > 1) {
      this.countsByAddress.set(address, socketCount - 1);
    } else {
      this.countsByAddress.delete(address);
    }
  }
}
