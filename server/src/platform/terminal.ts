/** Users' text for an operator to read. It can neither drive the terminal nor pass for a line of ours. */
export const quoted = (text: string): string => JSON.stringify(text).replace(/\p{C}/gu, '');
