import type { RelayEnvironment } from './connection';
import { Room } from './room';

/**
 * Maps a code to its rooms. A code has several when another host claimed it before
 * its original host reconnected. At most one of them accepts new guests.
 */
export class RoomRegistry {
  private readonly roomsByCode = new Map<string, Room[]>();

  constructor(private readonly environment: RelayEnvironment) {}

  get codeCount(): number {
    return this.roomsByCode.size;
  }

  /** Returns the room that accepts new guests when `hostTag` is undefined. */
  findRoom(code: string, hostTag?: string): Room | undefined {
    return this.roomsByCode
      .get(code)
      ?.find(room =>
        hostTag === undefined
          ? room.acceptsNewGuests
          : room.hostTag === hostTag,
      );
  }

  createRoom(code: string, hostTag: string): Room {
    const room = new Room(code, hostTag, this.environment);
    this.roomsByCode.set(code, [...(this.roomsByCode.get(code) ?? []), room]);
    return room;
  }

  deleteRoom(deletedRoom: Room): void {
    const { code } = deletedRoom;
    const rooms = (this.roomsByCode.get(code) ?? []).filter(
      room => room !== deletedRoom,
    );
    if (rooms.length === 0) {
      this.roomsByCode.delete(code);
    } else {
      this.roomsByCode.set(code, rooms);
    }
  }
}
