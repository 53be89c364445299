import { v5 } from 'uuid';

/** The same id wherever and however often it is made, so that repeating an action creates one record. */
export const derivedId = (parentId: string, purpose: string): string => v5(`${parentId}/${purpose}`, v5.URL);
