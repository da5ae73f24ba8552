import * as v from 'valibot';

const STORED = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), null);

/** The object stored under `key`, or null if there is none or it is damaged. */
export const readObject = async (keyValues, key) => v.parse(STORED, await keyValues.getItem(key));
