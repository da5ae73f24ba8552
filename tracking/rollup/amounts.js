/*
 * The amounts that are summed into the totals. Each is a column of the same name, in whole
 * micrometres (Um) or milliseconds (Ms), so sums are exact in any order. To add one, name it here,
 * add its column in a migration, and post it to the ledger.
 */

/** A session gathers these, and shares them between its days by time. */
export const SESSION_AMOUNTS = ['distanceUm', 'estimatedUm'];

/** Kept for each app on each day. */
export const APP_AMOUNTS = [...SESSION_AMOUNTS, 'scrollMs', 'lateNightUm', 'firstHourUm'];

/** A night's amounts belong to the date that it is named for. */
export const OUTAGE_AMOUNTS = ['untrackedMs', 'nightUntrackedMs'];

/** `watched` is above zero if any of the day was tracked. It is a count, so it can be taken back. */
export const DAY_AMOUNTS = [...APP_AMOUNTS, 'typingMs', ...OUTAGE_AMOUNTS, 'watched'];

export const zeroes = (amounts) => Object.fromEntries(amounts.map((amount) => [amount, 0]));
