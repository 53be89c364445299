export const cancelOpenBookings = (): Promise<void> => Promise.resolve();
