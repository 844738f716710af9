// UNIMPLEMENTED(city)
export const AirQualityStat = () => null;
