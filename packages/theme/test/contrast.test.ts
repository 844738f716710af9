import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';
import { darkColors, lightColors, tones } from '../src';

extend([accessibilityPlugin]);

const textPairs = [
  ...Object.values(tones),
  ...['text', 'textMuted', 'primary', 'danger', 'warning'].flatMap((foreground) => [
    { foreground, background: 'background' },
    { foreground, background: 'surface' },
  ]),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onHeader', background: 'headerControl' },
  { foreground: 'onHeaderMuted', background: 'header' },
  { foreground: 'textMuted', background: 'mapLand' },
  { foreground: 'textMuted', background: 'mapSelection' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(textPairs)('$foreground on $background has a contrast of 4.5 or more', ({ foreground, background }) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
