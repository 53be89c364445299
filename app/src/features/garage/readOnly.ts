import { createContext } from 'react';

/** True while showing someone else's vehicle: nothing can be changed, and no file is kept on the device. */
export const ReadOnly = createContext(false);
