export const helpRooms = undefined as never;
