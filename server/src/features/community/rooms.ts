export const communityRooms = undefined as never;
export const directRooms = undefined as never;
