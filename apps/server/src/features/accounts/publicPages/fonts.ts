import type { Request, Response } from 'express';
import { createRequire } from 'node:module';
import { createNotFoundError } from '../../../http/RequestError';

const FONT_FAMILIES = [
  { family: 'Figtree', packageName: 'figtree', subset: 'latin' },
  { family: 'Noto Sans Telugu', packageName: 'noto-sans-telugu', subset: 'telugu' },
];
const FONT_WEIGHTS = [400, 600];

const FONTS = FONT_FAMILIES.flatMap((font) =>
  FONT_WEIGHTS.map((weight) => ({
    ...font,
    weight,
    fileName: `${font.packageName}-${font.subset}-${weight}-normal.woff2`,
  })),
);

/** The page brings its fonts, because some computers have none for Telugu. */
export const FONT_FACE_RULES = FONTS.map(
  ({ family, weight, fileName }) => `
  @font-face {
    font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(/fonts/${fileName});
  }`,
).join('');

export function sendFont({ params: { fileName } }: Request<{ fileName: string }>, response: Response): void {
  const font = FONTS.find((candidate) => candidate.fileName === fileName);
  if (!font) throw createNotFoundError('Font', fileName);
  const filePath = createRequire(import.meta.url).resolve(`@fontsource/${font.packageName}/files/${font.fileName}`);
  // The installation directory's path may have a segment that starts with a dot.
  response.setHeader('Cache-Control', 'public, max-age=86400').sendFile(filePath, { dotfiles: 'allow' });
}
