/** Toolkits report at least every 100 ms while content moves; a longer silence is a pause. */
const GESTURE_GAP_MS = 250;

/** False too when the clock was set back in between. */
export const isWithin = (ms, earlierTs, ts) => ts >= earlierTs && ts - earlierTs <= ms;

export const isSameGesture = (earlierTs, ts) => ts >= earlierTs && ts - earlierTs <= GESTURE_GAP_MS;
