export const keyValues = {
  getItem(key: string): string | null {
    try {
      return localStorage.getItem(key);
    } catch {
      // The browser refuses storage. Reading finds nothing, and the first write tells the user.
      return null;
    }
  },
  setItem: (key: string, value: string): void => localStorage.setItem(key, value),
  removeItem: (key: string): void => localStorage.removeItem(key),
  keys: (): string[] => Object.keys(localStorage),
};
