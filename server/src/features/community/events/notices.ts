export const tellGuestsOfCancellation = (): Promise<void> => Promise.resolve();
