/** A move is what a reader makes of one record: signed pixels on each axis. */
export const measured = (x, y) => ({ x, y, estimated: false });

export const estimated = (axis, px) =>
  axis === 'x' ? { x: px, y: 0, estimated: true } : { x: 0, y: px, estimated: true };
