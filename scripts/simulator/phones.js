/** Displays from a small, coarse phone to a large, fine one. */
export const PHONES = [
  { xdpi: 403.411, ydpi: 401.052, densityDpi: 480, width: 1080, height: 2400 },
  { xdpi: 268.941, ydpi: 269.139, densityDpi: 280, width: 720, height: 1600 },
  { xdpi: 294.967, ydpi: 295.563, densityDpi: 320, width: 720, height: 1520 },
  { xdpi: 428.625, ydpi: 429.295, densityDpi: 420, width: 1080, height: 2400 },
  { xdpi: 409.432, ydpi: 411.891, densityDpi: 440, width: 1080, height: 2340 },
  { xdpi: 515.154, ydpi: 511.277, densityDpi: 560, width: 1440, height: 3120 },
];
