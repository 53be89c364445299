import { create } from 'zustand';

/** False once a map has failed to start, as in a browser without WebGL. */
export const useCanDrawMap = create<boolean>(() => true);

export const giveUpOnMaps = (): void => useCanDrawMap.setState(false, true);
