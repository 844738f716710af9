import writeXlsxFile from 'write-excel-file/node';

export function buildXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data, dateFormat: 'mmm-yy' }));
  return writeXlsxFile(sheets).toBuffer();
}

/** Each feature is `[properties, geometryType, coordinates]`. */
export function buildGeoJson(...features) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([properties, type, coordinates]) => ({
      type: 'Feature',
      properties,
      geometry: { type, coordinates },
    })),
  });
}
