import { formatDistance } from '../../utils/distance.js';

test.each([
  [0, '0 cm', '0 in'],
  [51.2, '5 cm', '2 in'],
  [994.9, '99 cm', '39 in'],
  [999.6, '1.0 m', '3.3 ft'],
  [1150, '1.2 m', '3.8 ft'],
  [999_949, '999.9 m', '3280.7 ft'],
  [999_950, '1.00 km', '0.62 mi'],
  [1_234_000, '1.23 km', '0.77 mi'],
])('%d mm reads %s or %s', (mm, metric, imperial) => {
  expect([formatDistance(mm, 'metric'), formatDistance(mm, 'imperial')]).toEqual([
    metric,
    imperial,
  ]);
});
