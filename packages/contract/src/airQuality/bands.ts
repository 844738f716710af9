import type { Pollutant } from './schemas';

export const AQI_BANDS = ['good', 'satisfactory', 'moderate', 'poor', 'veryPoor', 'severe'] as const;

type AqiBand = (typeof AQI_BANDS)[number];

/** The highest value of each band in India's National AQI. `severe` has no limit: its number only ends the scale. */
const BAND_LIMITS: Record<'aqi' | Pollutant, Record<AqiBand, number>> = {
  aqi: { good: 50, satisfactory: 100, moderate: 200, poor: 300, veryPoor: 400, severe: 500 },
  pm25: { good: 30, satisfactory: 60, moderate: 90, poor: 120, veryPoor: 250, severe: 380 },
  pm10: { good: 50, satisfactory: 100, moderate: 250, poor: 350, veryPoor: 430, severe: 510 },
  no2: { good: 40, satisfactory: 80, moderate: 180, poor: 280, veryPoor: 400, severe: 520 },
  so2: { good: 40, satisfactory: 80, moderate: 380, poor: 800, veryPoor: 1600, severe: 2400 },
  co: { good: 1, satisfactory: 2, moderate: 10, poor: 17, veryPoor: 34, severe: 51 },
  o3: { good: 50, satisfactory: 100, moderate: 168, poor: 208, veryPoor: 748, severe: 1288 },
};

interface AirLevel {
  band: AqiBand;
  /** The position from 0 to 1 on a scale that gives each band the same length. */
  scaleFraction: number;
}

/** Classifies an AQI or a pollutant's concentration. */
export function getAirLevel(measure: 'aqi' | Pollutant, value: number): AirLevel {
  let lowerLimit = 0;
  for (const [index, band] of AQI_BANDS.entries()) {
    const upperLimit = BAND_LIMITS[measure][band];
    if (value <= upperLimit) {
      const bandFraction = (value - lowerLimit) / (upperLimit - lowerLimit);
      return { band, scaleFraction: (index + bandFraction) / AQI_BANDS.length };
    }
    lowerLimit = upperLimit;
  }
  return { band: 'severe', scaleFraction: 1 };
}
