import type { RelayEnvironment } from './connection';
import { Room } from './room';

/**
 * Maps a code to its rooms, in claim order. A code has several rooms when
 * another host claimed it before its original host reconnected.
 */
export class RoomRegistry {
  private readonly roomsByCode = new Map<string, Room[]>();

  constructor(private readonly environment: RelayEnvironment) {}

  get codeCount(): number {
    return this.roomsByCode.size;
  }

  /** Returns the first claimant's room when `hostTag` is undefined. */
  findRoom(code: string, hostTag: string | undefined): Room | undefined {
    return this.roomsByCode
      .get(code)
      ?.find(room => hostTag === undefined || room.hostTag === hostTag);
  }

  createRoom(code: string, hostTag: string): Room {
    const rooms = this.roomsByCode.get(code) ?? [];
    const room = new Room(code, hostTag, rooms.length === 0, this.environment);
    this.roomsByCode.set(code, [...rooms, room]);
    return room;
  }

  deleteRoom(deletedRoom: Room): void {
    const { code } = deletedRoom;
    const rooms = (this.roomsByCode.get(code) ?? []).filter(
      room => room !== deletedRoom,
    );
    const [firstRoom] = rooms;
    if (!firstRoom) {
      this.roomsByCode.delete(code);
      return;
    }
    this.roomsByCode.set(code, rooms);
    if (!firstRoom.acceptsNewGuests) {
      firstRoom.acceptsNewGuests = true;
      firstRoom.schedulePresenceUpdate();
    }
  }
}
