// Two plain ways of measuring, to compare the meter with. Both take the meter's place in `score`.

function plainMeter(hasFallback) {
  const lastPositions = new Map();
  let display;

  function stepOf(record) {
    const { deltaX, deltaY, scrollX, scrollY } = record;
    if (deltaX !== -1 || deltaY !== -1) return [deltaX, deltaY];
    if (Math.max(scrollX, scrollY, record.maxScrollX, record.maxScrollY) <= 0) {
      return [0, hasFallback ? display.height / 2 : 0];
    }
    const view = `${record.packageName} ${record.className}`;
    const [lastX, lastY] = lastPositions.get(view) ?? [scrollX, scrollY];
    lastPositions.set(view, [scrollX, scrollY]);
    return [scrollX - lastX, scrollY - lastY];
  }

  return {
    setDisplay(next) {
      display = next;
    },
    measure(record) {
      const [x, y] = stepOf(record);
      return { distanceMm: (Math.abs(x) / display.xdpi + Math.abs(y) / display.ydpi) * 25.4 };
    },
  };
}

export const BASELINES = {
  /** The delta, else the change of position, else half a screen. */
  'Three rules': () => plainMeter(true),
  /** The delta, else the change of position, else nothing. */
  'Two rules': () => plainMeter(false),
};
