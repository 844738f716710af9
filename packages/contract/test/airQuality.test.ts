import { expect, test } from 'vitest';
import { getAirLevel, getCityHourStart } from '../src';

test.each([
  [0, 'good'],
  [50, 'good'],
  [51, 'satisfactory'],
  [100, 'satisfactory'],
  [101, 'moderate'],
  [200, 'moderate'],
  [201, 'poor'],
  [300, 'poor'],
  [301, 'veryPoor'],
  [400, 'veryPoor'],
  [401, 'severe'],
  [900, 'severe'],
])('an AQI of %i is %s', (aqi, expectedBand) => {
  expect(getAirLevel('aqi', aqi).band).toBe(expectedBand);
});

test.each([
  [0, 0],
  [75, 0.25],
  [200, 0.5],
  [900, 1],
])('an AQI of %i is at %f of the scale', (aqi, expectedFraction) => {
  expect(getAirLevel('aqi', aqi).scaleFraction).toBe(expectedFraction);
});

test('classifies a concentration by the limits of its pollutant', () => {
  expect([getAirLevel('pm25', 95).band, getAirLevel('pm10', 95).band]).toEqual(['poor', 'satisfactory']);
});

test("the trend's hours start on the city's clock, half an hour from UTC's", () => {
  expect(getCityHourStart('2027-01-08T04:15:00Z')).toEqual(new Date('2027-01-08T03:30:00Z'));
});
