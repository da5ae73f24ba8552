/** A deep copy of what `value` would be saved as. */
export const jsonCopy = (value) => JSON.parse(JSON.stringify(value));

/** Whether two values would be saved as the same text, so the order of keys counts. */
export const isSameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);
