/** Where a tap on a notification leads. */
export const TODAY_LINK = 'scrolldistance://today';
export const dayLink = (date) => `scrolldistance://day/${date}`;
