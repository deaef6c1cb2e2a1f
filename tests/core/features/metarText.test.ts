import { describeWeather, formatWind, getRelativeHumidity } from '@/core/features/metarText';
import { QUANTITIES } from '@/core/units';

test.each([
  ['-TSRA BR', 'Thunderstorm with light rain, mist'],
  ['+TSRAGR', 'Thunderstorm with heavy rain and hail'],
  ['VCTS', 'Thunderstorm nearby'],
  ['VCSH', 'Showers nearby'],
  ['-SHSN', 'Light snow showers'],
  ['-FZDZ', 'Light freezing drizzle'],
  ['+FC', 'Tornado or waterspout'],
  ['//', '//'],
])('%s is described as "%s"', (groups, expected) => {
  expect(describeWeather(groups)).toBe(expected);
});

test.each([
  [10.29, 160, 'SSE 23'],
  [2.06, null, 'Variable 5'],
  [0, null, 'Calm'],
  [null, 160, '–'],
])('a wind of %p m/s from %p degrees is "%s"', (windSpeedMps, windDirectionDeg, expected) => {
  expect(formatWind({ windSpeedMps, windDirectionDeg }, QUANTITIES.speed.imperial).value).toBe(expected);
});

test('30 °C with a dewpoint of 20 °C is 55% humidity', () => {
  expect(getRelativeHumidity(30, 20)).toBeCloseTo(55, 0);
});
