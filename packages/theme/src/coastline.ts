/** The city's coastline illustration as SVG paths, back to front. It is drawn on the `header` colour. */
export const coastline = {
  width: 390,
  height: 150,
  paths: [
    { name: 'sun', fill: '#F7C66B', d: 'M241 72a27 27 0 1 0 54 0a27 27 0 1 0-54 0z' },
    { name: 'hills', fill: '#0F6764', d: 'M0 96C50 74 92 76 140 92s84 8 120-6 70-36 130-30v94H0z' },
    {
      name: 'buildings',
      fill: '#17807A',
      d: 'M18 112V88h16v24zm20 0V78h20v34zm24 0V92h15v20zm19 0V83h18v29zm22 0V95h22v17zm26 0V89h13v23z',
    },
    { name: 'windows', fill: '#F7C66B', d: 'M43 84h3v4h-3zm7 8h3v4h-3zm36-3h3v4h-3zm-62 5h3v4h-3zm88 6h3v4h-3z' },
    { name: 'headland', fill: '#17807A', d: 'M236 114c40-4 56-30 96-32s44 4 58 6v62H236z' },
    { name: 'tower', fill: '#F4F6F5', d: 'M333 85l3-38h10l3 38z' },
    { name: 'stripes', fill: '#0A3B3B', d: 'M335.2 57h11.6l.7 8h-13zm-1.2 16h14l.6 7h-15.2zM334 44h14v4h-14z' },
    { name: 'lamp', fill: '#F7C66B', d: 'M337 37h8v7h-8z' },
    { name: 'roof', fill: '#F4F6F5', d: 'M335 37l6-6 6 6z' },
    { name: 'farSea', fill: '#2A9D94', d: 'M0 112c60-5 110 4 190 1s140-6 200-1v38H0z' },
    { name: 'nearSea', fill: '#58BDB2', d: 'M0 132c70-8 120 6 200 0s130-5 190 1v17H0z' },
    { name: 'boat', fill: '#F4F6F5', d: 'M186 108h24l-4 6h-16zm12-2V88l10 18z' },
  ],
} as const;
