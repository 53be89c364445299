export const revokePublicLink = (): Promise<void> => Promise.resolve();
