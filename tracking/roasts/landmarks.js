/** Sizes are rounded up where they vary, so that "more than" is always true. */
const LANDMARKS = [
  [9, 'the length of a grain of rice'],
  [86, 'the length of a bank card'],
  [297, 'the length of a sheet of A4'],
  [1100, 'the length of a guitar'],
  [2440, 'the height of a football goal'],
  [6000, 'the height of a giraffe'],
  [19_200, 'the length of a bowling lane'],
  [23_780, 'the length of a tennis court'],
  [34_000, 'the length of a blue whale'],
  [50_030, 'the length of an Olympic pool'],
  [76_400, 'the length of a jumbo jet'],
  [93_000, 'the height of the Statue of Liberty'],
  [147_000, 'the height of the Great Pyramid'],
  [270_000, 'the length of the Titanic'],
  [330_000, 'the height of the Eiffel Tower'],
  [444_000, 'the height of the Empire State Building'],
  [830_000, 'the height of the Burj Khalifa'],
  [2_740_000, 'the length of the Golden Gate Bridge'],
  [8_850_000, 'the height of Everest'],
];

/** The largest landmark that `mm` exceeds, for 1 cm or more. */
export const landmarkBelow = (mm) => LANDMARKS.findLast(([size]) => mm > size)[1];
