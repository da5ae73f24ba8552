import { readObject } from './keyValues.js';

const KEY = 'loss';

/**
 * @typedef {object} Loss History that went missing, kept until the user has been told.
 * @property {string[]} [lostTables] Those that a rescue could not read whole.
 * @property {number} [lostMm] How far the all-time total fell.
 */

/** @returns {Promise<Loss | null>} */
export const readLoss = (keyValues) => readObject(keyValues, KEY);

export const noteLoss = async (keyValues, loss) =>
  keyValues.setItem(KEY, JSON.stringify({ ...(await readLoss(keyValues)), ...loss }));

export const forgetLoss = (keyValues) => keyValues.removeItem(KEY);
