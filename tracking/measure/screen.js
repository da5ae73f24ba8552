const MM_PER_INCH = 25.4;
const BASELINE_DPI = 160;
const JUMP_DIAGONALS = 4;

/** Some phones report a made-up physical density. The density bucket is then the better guess. */
function trustedDpi(dpi, densityDpi) {
  return dpi >= 0.6 * densityDpi && dpi <= 1.5 * densityDpi ? dpi : densityDpi;
}

/** The sizes that measuring needs, worked out once per display. */
export function describeScreen({ xdpi, ydpi, densityDpi, width, height }) {
  return {
    width,
    height,
    mmPerPxX: MM_PER_INCH / trustedDpi(xdpi, densityDpi),
    mmPerPxY: MM_PER_INCH / trustedDpi(ydpi, densityDpi),
    pxPerDp: densityDpi / BASELINE_DPI,
    jumpPx: JUMP_DIAGONALS * Math.hypot(width, height),
  };
}
